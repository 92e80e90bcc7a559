export { SavedScreen as default } from '@/ui/saved/SavedScreen';
