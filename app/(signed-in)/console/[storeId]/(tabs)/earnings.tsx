export { EarningsScreen as default } from '@/ui/earnings/EarningsScreen';
