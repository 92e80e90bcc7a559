import { useLocalSearchParams } from 'expo-router';

import { EditStoreScreen } from '@/ui/admin/stores/StoreFormScreen';

export default function EditStoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditStoreScreen storeId={id} />;
}
