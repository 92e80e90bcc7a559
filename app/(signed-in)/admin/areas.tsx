export { AdminAreasScreen as default } from '@/ui/admin/areas/AdminAreasScreen';
