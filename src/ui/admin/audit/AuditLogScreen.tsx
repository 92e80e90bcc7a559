import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';

import { useAuditEntries, type AuditFilter } from '@/hooks/admin/useAuditEntries';
import { flattenPages } from '@/hooks/pagination';
import { auditText as text } from '@/i18n/admin/overview';
import { formatPerson } from '@/i18n/admin/people';
import { formatDay, formatTime, joinDetails } from '@/i18n/format';
import { IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

export function AuditLogScreen(filter: AuditFilter) {
  return (
    <Screen title={filter.actorId || filter.targetId ? text.history : text.title}>
      <QueryList
        query={useAuditEntries(filter)}
        getItems={(data) => flattenPages(data)}
        getKey={(entry) => entry.id}
        getGroup={(entry) => formatDay(entry.createdAt)}
        renderRow={({ actor, summary, createdAt }) => (
          <PressableSurface onPress={() => router.push(`/admin/user/${actor.id}`)}>
            <Row gap="md" padding="md" align="flex-start">
              <IconCircle icon={actor.role === 'admin' ? ShieldCheck : Store} />
              <Column grow gap="xs">
                <Typography variant="detail">{summary}</Typography>
                <Typography variant="caption" color="textSecondary">
                  {joinDetails(formatPerson(actor), formatTime(createdAt))}
                </Typography>
              </Column>
            </Row>
          </PressableSurface>
        )}
        placeholderLeadingSize={40}
        empty={
          <MessageView icon={ScrollText} title={text.emptyTitle} message={text.emptyMessage} />
        }
      />
    </Screen>
  );
}
