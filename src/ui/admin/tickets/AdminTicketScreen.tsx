import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';

import type { AdminTicketView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useAdminTicket } from '@/hooks/admin/useAdminTickets';
import { formatPerson } from '@/i18n/admin/people';
import { adminTicketText as text } from '@/i18n/admin/tickets';
import { joinDetails } from '@/i18n/format';
import { DetailHeading } from '@/ui/admin/shared/DetailHeading';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { TicketReplyForm } from '@/ui/admin/tickets/TicketReplyForm';
import { WalletPayoutButton } from '@/ui/admin/tickets/WalletPayoutButton';
import { RowCard } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { TicketConversation } from '@/ui/components/TicketConversation';

function TicketDetails({ ticket }: { ticket: AdminTicketView }) {
  const { customer, order } = ticket;
  const summary = joinDetails(
    text.number(ticket.number),
    text.statuses[ticket.status],
    ticket.kind !== 'general' && text.kinds[ticket.kind],
  );
  return (
    <>
      <DetailHeading title={ticket.subject} details={[summary]} />
      <RowCard>
        <IconRow
          icon={User}
          title={formatPerson(customer)}
          subtitle={text.walletBalance(formatRupees(customer.balancePaise))}
          onPress={() => router.push(`/admin/user/${customer.id}`)}
        />
        {order && (
          <IconRow
            icon={ReceiptText}
            title={order.storeName}
            subtitle={joinDetails(text.order(order.number), formatRupees(order.totalPaise))}
            onPress={() => router.push(`/admin/store/${order.storeId}`)}
          />
        )}
      </RowCard>
      <TicketConversation ticket={ticket} viewer="support" />
    </>
  );
}

function TicketActions({ ticket }: { ticket: AdminTicketView }) {
  if (ticket.status === 'closed') return <Notice tone="success" title={text.closedNotice} />;
  if (ticket.kind === 'closed_wallet') return <WalletPayoutButton ticket={ticket} />;
  return <TicketReplyForm ticketId={ticket.id} />;
}

export function AdminTicketScreen({ ticketId }: { ticketId: string }) {
  const ticketQuery = useAdminTicket(ticketId);
  return (
    <Screen
      title={text.detailTitle}
      footer={ticketQuery.data && <TicketActions ticket={ticketQuery.data} />}
    >
      <ScrollContent>
        <QueryView query={ticketQuery} placeholderLeadingSize={40}>
          {(ticket) => <TicketDetails ticket={ticket} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
