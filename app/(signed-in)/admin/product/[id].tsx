import { useLocalSearchParams } from 'expo-router';

import { EditProductScreen } from '@/ui/admin/products/ProductFormScreen';

export default function EditProductRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditProductScreen productId={id} />;
}
