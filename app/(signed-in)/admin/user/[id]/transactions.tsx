import { useLocalSearchParams } from 'expo-router';

import { UserTransactionsScreen } from '@/ui/admin/people/UserTransactionsScreen';

export default function UserTransactionsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserTransactionsScreen userId={id} />;
}
