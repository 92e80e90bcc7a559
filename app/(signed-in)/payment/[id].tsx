import { useLocalSearchParams } from 'expo-router';

import { ReceiptScreen } from '@/ui/scanPay/ReceiptScreen';

export default function PaymentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen paymentId={id} />;
}
