export { CompareScreen as default } from '@/ui/cart/CompareScreen';
