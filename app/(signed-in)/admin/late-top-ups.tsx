export { LateTopUpsScreen as default } from '@/ui/admin/payouts/LateTopUpsScreen';
