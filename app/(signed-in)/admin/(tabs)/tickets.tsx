export { AdminTicketsScreen as default } from '@/ui/admin/tickets/AdminTicketsScreen';
