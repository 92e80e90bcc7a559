import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';

import type { AdminTicketView, TicketKind, TicketStatus } from '@/api/schema';
import { useAdminTickets, type TicketFilter } from '@/hooks/admin/useAdminTickets';
import { flattenPages } from '@/hooks/pagination';
import { formatPerson } from '@/i18n/admin/people';
import { adminStoreText } from '@/i18n/admin/stores';
import { adminTicketText as text } from '@/i18n/admin/tickets';
import { commonText } from '@/i18n/common';
import { formatElapsedTime, joinDetails } from '@/i18n/format';
import { Badge } from '@/ui/components/Badge';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { PageTitle } from '@/ui/components/Headings';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';

const KIND_FILTERS = [undefined, 'overcharge', 'closed_wallet', 'general'] as const;
const STATUS_OPTIONS = (['open', 'answered', 'closed'] as const).map((value) => ({
  value,
  label: text.statuses[value],
}));

/** The badges show only what `filter` does not already say. */
function AdminTicketRow({ ticket, filter }: { ticket: AdminTicketView; filter: TicketFilter }) {
  return (
    <ListRow
      title={ticket.subject}
      subtitle={ticket.messages.at(-1)?.text}
      onPress={() => router.push(`/admin/ticket/${ticket.id}`)}
    >
      <Row gap="xs" wrap>
        <Typography variant="caption" color="textSecondary">
          {joinDetails(formatPerson(ticket.customer), formatElapsedTime(ticket.updatedAt))}
        </Typography>
        {!filter.status && <Badge label={text.statuses[ticket.status]} />}
        {!filter.kind && ticket.kind !== 'general' && (
          <Badge tone="warning" label={text.kinds[ticket.kind]} />
        )}
      </Row>
    </ListRow>
  );
}

function AdminTicketList({ filter, header }: { filter: TicketFilter; header?: ReactNode }) {
  return (
    <QueryList
      query={useAdminTickets(filter)}
      header={header}
      getItems={(data) => flattenPages(data)}
      getKey={(ticket) => ticket.id}
      renderRow={(ticket) => <AdminTicketRow ticket={ticket} filter={filter} />}
      empty={<MessageView icon={Inbox} title={text.emptyTitle} message={text.emptyMessage} />}
    />
  );
}

export function AdminTicketsScreen() {
  const [status, setStatus] = useState<TicketStatus>('open');
  const [kind, setKind] = useState<TicketKind>();
  const header = (
    <>
      <PageTitle title={text.title} />
      <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <ChipScroller>
        {KIND_FILTERS.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={value ? text.kinds[value] : commonText.all}
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipScroller>
    </>
  );
  return (
    <Screen isTab>
      <AdminTicketList filter={{ status, kind }} header={header} />
    </Screen>
  );
}

export function OverchargeReportsScreen({ storeId }: { storeId: string }) {
  return (
    <Screen title={adminStoreText.reportsTitle}>
      <AdminTicketList filter={{ kind: 'overcharge', storeId }} />
    </Screen>
  );
}
