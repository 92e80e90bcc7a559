export { AdminTabs as default } from '@/ui/admin/AdminNavigator';
