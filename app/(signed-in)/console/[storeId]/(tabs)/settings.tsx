export { StoreSettingsScreen as default } from '@/ui/storeSettings/StoreSettingsScreen';
