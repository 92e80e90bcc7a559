export { GiftsScreen as default } from '@/ui/gifts/GiftsScreen';
