export { HoursScreen as default } from '@/ui/storeSettings/HoursScreen';
