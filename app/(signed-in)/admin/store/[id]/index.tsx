import { useLocalSearchParams } from 'expo-router';

import { AdminStoreScreen } from '@/ui/admin/stores/AdminStoreScreen';

export default function AdminStoreRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminStoreScreen storeId={id} />;
}
