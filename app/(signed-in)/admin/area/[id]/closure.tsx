import { useLocalSearchParams } from 'expo-router';

import { NewClosureScreen } from '@/ui/admin/areas/NewClosureScreen';

export default function NewClosureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewClosureScreen areaId={id} />;
}
