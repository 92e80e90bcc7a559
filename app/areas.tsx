import { useLocalSearchParams } from 'expo-router';

import { AreasScreen, type AreaListReason } from '@/ui/onboarding/AreasScreen';

export default function AreasRoute() {
  const { reason } = useLocalSearchParams<{ reason?: AreaListReason }>();
  return <AreasScreen initialReason={reason} />;
}
