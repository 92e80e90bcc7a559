import type { DeletionStatus, TicketView, UserView } from '@/api/schema';

import { createProblemResponse, type FakeServer } from '../FakeServer';
import { createId, createPage, createTimestamp } from '../fixtures';

export const OPEN_TICKET: TicketView = {
  id: createId(801),
  number: 57,
  kind: 'general',
  subject: 'A bottle was leaking',
  status: 'open',
  order: null,
  photoUrls: [],
  messages: [
    { id: 1, author: 'customer', text: 'The seal was broken.', createdAt: createTimestamp(-1) },
  ],
  createdAt: createTimestamp(-1),
  updatedAt: createTimestamp(-1),
};

export const UNBLOCKED_DELETION: DeletionStatus = {
  canDelete: true,
  openOrderCount: 0,
  sentGiftCount: 0,
  receivedGiftCount: 0,
  hasPendingTopUp: false,
  balancePaise: 0,
};

/** Makes `initialTickets` the customer's tickets. Creating one adds OPEN_TICKET to them. */
export function registerTicketRoutes(server: FakeServer, initialTickets: TicketView[] = []): void {
  const tickets = new Map(initialTickets.map((ticket) => [ticket.id, ticket]));

  function saveTicket(ticket: TicketView): TicketView {
    tickets.set(ticket.id, ticket);
    return ticket;
  }

  server.handle('get', '/tickets', () => createPage([...tickets.values()]));
  server.handle('post', '/tickets', () => saveTicket(OPEN_TICKET));
  server.handle(
    'get',
    '/tickets/{ticketId}',
    ({ params }) => tickets.get(params.ticketId ?? '') ?? createProblemResponse(404, 'not_found'),
  );
  server.handle('post', '/tickets/{ticketId}/messages', ({ body }) => {
    const reply = { ...body, id: 2, author: 'customer' as const, createdAt: createTimestamp() };
    return saveTicket({ ...OPEN_TICKET, messages: [...OPEN_TICKET.messages, reply] });
  });
}

export function registerSupportRoutes(server: FakeServer, user: UserView): void {
  registerTicketRoutes(server);
  server.handle('post', '/feedback', () => undefined);
  server.handle('patch', '/me', ({ body }) => ({ ...user, ...body }));
  server.handle('get', '/me/deletion', () => UNBLOCKED_DELETION);
  server.handle('delete', '/me', () => undefined);
}
