import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';

import type { TicketView } from '@/api/schema';
import { flattenPages } from '@/hooks/pagination';
import { useTickets } from '@/hooks/useTickets';
import { formatElapsedTime, joinDetails } from '@/i18n/format';
import { supportText as text } from '@/i18n/support';
import { Button } from '@/ui/components/Button';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { TicketPhotoThumbnail } from '@/ui/components/TicketPhotos';
import { Typography } from '@/ui/components/Typography';
import { TicketStatusBadge } from '@/ui/support/TicketStatusBadge';
import { SPACING } from '@/ui/theme/tokens';

const THUMBNAIL_SIZE = 48;

function TicketRow({ ticket }: { ticket: TicketView }) {
  const photoCount = ticket.photoUrls.length;
  return (
    <ListRow
      title={ticket.subject}
      subtitle={ticket.messages.at(-1)?.text}
      onPress={() => router.push(`/support/${ticket.id}`)}
    >
      <Column gap="sm" style={{ marginTop: SPACING.sm }}>
        {photoCount > 0 && (
          <Row gap="xs">
            {ticket.photoUrls.map((path) => (
              <TicketPhotoThumbnail key={path} path={path} size={THUMBNAIL_SIZE} />
            ))}
          </Row>
        )}
        <Row gap="sm" wrap>
          <TicketStatusBadge status={ticket.status} />
          <Typography variant="caption" color="textSecondary">
            {joinDetails(
              photoCount > 0 && text.photos.count(photoCount),
              formatElapsedTime(ticket.updatedAt),
            )}
          </Typography>
        </Row>
      </Column>
    </ListRow>
  );
}

export function TicketsScreen() {
  const tickets = useTickets();
  return (
    <Screen
      title={text.title}
      footer={
        <Button icon={Plus} label={text.newRequest} onPress={() => router.push('/support/new')} />
      }
    >
      <QueryList
        query={tickets}
        getItems={(data) => flattenPages(data)}
        getKey={(ticket) => ticket.id}
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
        empty={
          <MessageView
            icon={LifeBuoy}
            tone="success"
            title={text.emptyTitle}
            message={text.emptyMessage}
          />
        }
      />
    </Screen>
  );
}
