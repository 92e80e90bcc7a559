export { PayoutsScreen as default } from '@/ui/admin/payouts/PayoutsScreen';
