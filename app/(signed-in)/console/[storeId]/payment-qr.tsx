export { PaymentQrScreen as default } from '@/ui/storeSettings/PaymentQrScreen';
