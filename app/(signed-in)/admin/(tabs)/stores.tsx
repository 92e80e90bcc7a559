export { AdminStoresScreen as default } from '@/ui/admin/stores/AdminStoresScreen';
