export { PriceListScreen as default } from '@/ui/priceList/PriceListScreen';
