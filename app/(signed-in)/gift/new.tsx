import { useLocalSearchParams } from 'expo-router';

import { SendGiftScreen } from '@/ui/gifts/send/SendGiftScreen';

export default function NewGiftRoute() {
  const { productId, storeId } = useLocalSearchParams<{ productId?: string; storeId?: string }>();
  return <SendGiftScreen productId={productId} storeId={storeId} />;
}
