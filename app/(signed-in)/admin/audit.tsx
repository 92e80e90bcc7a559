import { useLocalSearchParams } from 'expo-router';

import { AuditLogScreen } from '@/ui/admin/audit/AuditLogScreen';

export default function AuditLogRoute() {
  const { actorId, targetId } = useLocalSearchParams<{ actorId?: string; targetId?: string }>();
  return <AuditLogScreen actorId={actorId} targetId={targetId} />;
}
