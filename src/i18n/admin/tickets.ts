import type { TicketKind, TicketStatus } from '@/api/schema';

export const adminTicketText = {
  title: 'Tickets',
  detailTitle: 'Ticket',
  statuses: { open: 'Open', answered: 'Answered', closed: 'Closed' } satisfies Record<
    TicketStatus,
    string
  >,
  kinds: {
    general: 'General',
    overcharge: 'Asked to pay extra',
    closed_wallet: 'Closed wallet',
  } satisfies Record<TicketKind, string>,
  emptyTitle: 'No tickets here',
  emptyMessage: 'New tickets, and those that a customer has replied to, appear under Open.',
  number: (number: number) => `Ticket #${number}`,
  order: (number: number) => `Order #${number}`,
  walletBalance: (amount: string) => `Wallet ${amount}`,
  reply: 'Reply to the customer',
  send: 'Send reply',
  close: 'Close ticket',
  confirmClose: (hasDraft: boolean) => ({
    title: 'Close this ticket?',
    message: hasDraft
      ? 'Your reply hasn’t been sent, and can’t be once the ticket is closed.'
      : 'Neither you nor the customer can add to it afterwards.',
    confirmLabel: 'Yes, close it',
  }),
  closedNotice: 'This ticket is closed.',
  returnBalance: (amount: string) => `Record return of ${amount}`,
  returnDetail: 'To the source of its top-ups',
};
