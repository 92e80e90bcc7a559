export { DeleteAccountScreen as default } from '@/ui/account/DeleteAccountScreen';
