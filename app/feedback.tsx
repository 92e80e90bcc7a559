import { useLocalSearchParams } from 'expo-router';

import { FeedbackScreen } from '@/ui/feedback/FeedbackScreen';

export default function FeedbackRoute() {
  const { topic } = useLocalSearchParams<{ topic?: string }>();
  return <FeedbackScreen topic={topic === 'city' ? 'city' : 'app'} />;
}
