import { useLocalSearchParams } from 'expo-router';

import { DrinkScreen } from '@/ui/drink/DrinkScreen';

export default function DrinkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DrinkScreen key={id} productId={id} />;
}
