import { useLocalSearchParams } from 'expo-router';

import { AdminTicketScreen } from '@/ui/admin/tickets/AdminTicketScreen';

export default function AdminTicketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminTicketScreen ticketId={id} />;
}
