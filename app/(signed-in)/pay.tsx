import { Redirect, useLocalSearchParams } from 'expo-router';

import { PayStoreScreen } from '@/ui/scanPay/PayStoreScreen';

export default function PayRoute() {
  const { qrText } = useLocalSearchParams<{ qrText?: string }>();
  return qrText ? <PayStoreScreen qrText={qrText} /> : <Redirect href="/scan" />;
}
