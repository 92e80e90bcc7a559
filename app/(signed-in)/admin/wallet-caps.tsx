export { WalletCapsScreen as default } from '@/ui/admin/payouts/WalletCapsScreen';
