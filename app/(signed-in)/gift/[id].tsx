import { useLocalSearchParams } from 'expo-router';

import { GiftScreen } from '@/ui/gifts/GiftScreen';

export default function GiftRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GiftScreen giftId={id} />;
}
