import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import type { TicketView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useTicket } from '@/hooks/useTickets';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { supportText as text } from '@/i18n/support';
import { RowCard } from '@/ui/components/Card';
import { IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { getVisibleData, QueryView } from '@/ui/components/QueryView';
import { Screen } from '@/ui/components/Screen';
import { TicketConversation } from '@/ui/components/TicketConversation';
import { Typography } from '@/ui/components/Typography';
import { ReplyForm } from '@/ui/support/ReplyForm';
import { TicketStatusBadge } from '@/ui/support/TicketStatusBadge';

function TicketDetails({ ticket }: { ticket: TicketView }) {
  const { order } = ticket;
  return (
    <>
      <Column gap="sm">
        <Typography variant="title">{ticket.subject}</Typography>
        <Row gap="sm" wrap>
          <TicketStatusBadge status={ticket.status} />
          <Typography variant="detail" color="textSecondary">
            {formatDateTime(ticket.createdAt)}
          </Typography>
        </Row>
      </Column>
      {order && (
        <RowCard>
          <ListRow
            leading={<IconCircle icon={ShoppingBag} />}
            title={order.storeName}
            subtitle={joinDetails(text.orderNumber(order.number), formatRupees(order.totalPaise))}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        </RowCard>
      )}
      <TicketConversation ticket={ticket} viewer="customer" />
      {ticket.status === 'open' && (
        <Notice tone="neutral" icon={Clock} title={text.conversation.waiting} />
      )}
    </>
  );
}

export function TicketScreen({ ticketId }: { ticketId: string }) {
  const query = useTicket(ticketId);
  const ticket = getVisibleData(query);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToNewestReply(): void {
    const hasReplies = ticket !== undefined && ticket.messages.length > 1;
    if (hasReplies) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      title={ticket ? text.requestNumber(ticket.number) : text.title}
      footer={ticket && <ReplyForm ticket={ticket} />}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToNewestReply}
        onLayout={scrollToNewestReply}
      >
        <Column gap="lg" padding="lg">
          <QueryView query={query}>{(data) => <TicketDetails ticket={data} />}</QueryView>
        </Column>
      </ScrollView>
    </Screen>
  );
}
