import { useLocalSearchParams } from 'expo-router';

import { StoreScreen } from '@/ui/store/StoreScreen';

export default function StoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoreScreen key={id} storeId={id} />;
}
