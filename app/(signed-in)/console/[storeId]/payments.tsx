export { StorePaymentsScreen as default } from '@/ui/earnings/StorePaymentsScreen';
