import { useLocalSearchParams } from 'expo-router';

import { StatementScreen } from '@/ui/earnings/StatementScreen';

export default function StatementRoute() {
  const { statementId } = useLocalSearchParams<{ statementId: string }>();
  return <StatementScreen statementId={statementId} />;
}
