export { WalletScreen as default } from '@/ui/wallet/WalletScreen';
