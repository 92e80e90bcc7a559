export { PauseScreen as default } from '@/ui/storeSettings/PauseScreen';
