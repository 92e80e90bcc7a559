export { AddStockScreen as default } from '@/ui/stock/AddStockScreen';
