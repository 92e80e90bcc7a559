import { useLocalSearchParams } from 'expo-router';

import { AreaScreen } from '@/ui/admin/areas/AreaScreen';

export default function AreaRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AreaScreen areaId={id} />;
}
