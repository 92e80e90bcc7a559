export { OverviewScreen as default } from '@/ui/admin/overview/OverviewScreen';
