export { CustomerTabs as default } from '@/ui/shell/CustomerTabs';
