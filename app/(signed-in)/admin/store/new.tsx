export { NewStoreScreen as default } from '@/ui/admin/stores/StoreFormScreen';
