import { useLocalSearchParams } from 'expo-router';

import { UserScreen } from '@/ui/admin/people/UserScreen';

export default function UserRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserScreen userId={id} />;
}
