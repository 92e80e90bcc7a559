import { useLocalSearchParams } from 'expo-router';

import { OverchargeReportsScreen } from '@/ui/admin/tickets/AdminTicketsScreen';

export default function OverchargeReportsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OverchargeReportsScreen storeId={id} />;
}
