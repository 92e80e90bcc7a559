import { useLocalSearchParams } from 'expo-router';

import { NewTicketScreen } from '@/ui/support/NewTicketScreen';

export default function NewTicketRoute() {
  const { orderId, kind } = useLocalSearchParams<{ orderId?: string; kind?: string }>();
  const isOvercharge = kind === 'overcharge' && Boolean(orderId);
  return (
    <NewTicketScreen
      kind={isOvercharge ? 'overcharge' : 'general'}
      initialOrderId={orderId || null}
    />
  );
}
