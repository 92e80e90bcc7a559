import { useLocalSearchParams } from 'expo-router';

import { UserOrdersScreen } from '@/ui/admin/people/UserOrdersScreen';

export default function UserOrdersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserOrdersScreen userId={id} />;
}
