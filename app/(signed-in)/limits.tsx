export { LimitsScreen as default } from '@/ui/limits/LimitsScreen';
