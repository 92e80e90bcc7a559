export { TicketsScreen as default } from '@/ui/support/TicketsScreen';
