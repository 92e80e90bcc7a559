export { StoreQrScreen as default } from '@/ui/scanPay/StoreQrScreen';
