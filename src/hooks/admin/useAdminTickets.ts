import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { TicketKind, TicketReply, TicketStatus, WalletPayoutRequest } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { QUEUE_POLL_INTERVAL_MS } from '@/hooks/admin/useAdminOverview';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export interface TicketFilter {
  status?: TicketStatus;
  kind?: TicketKind;
  storeId?: string;
}

export function useAdminTickets(filter: TicketFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'tickets', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/tickets', { params: { query: { ...filter, cursor } } }),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function useAdminTicket(ticketId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'ticket', ticketId],
    queryFn: () => api('get', '/admin/tickets/{ticketId}', { params: { path: { ticketId } } }),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function useAnswerTicket(ticketId: string) {
  const api = useApi();
  return useAdminMutation((body: TicketReply) =>
    api('post', '/admin/tickets/{ticketId}/messages', { params: { path: { ticketId } }, body }),
  );
}

export function useCloseTicket(ticketId: string) {
  const api = useApi();
  return useAdminMutation(() =>
    api('post', '/admin/tickets/{ticketId}/close', { params: { path: { ticketId } } }),
  );
}

export function useRecordWalletPayout(ticketId: string) {
  const api = useApi();
  return useAdminMutation((body: WalletPayoutRequest) =>
    api('post', '/admin/tickets/{ticketId}/payout', { params: { path: { ticketId } }, body }),
  );
}
