import {
  ADMIN_AREA,
  ADMIN_PRODUCT,
  ADMIN_STORE,
  ADMIN_TICKET,
  ADMIN_USER,
  AUDIT_ENTRY,
  LATE_TOP_UP,
  STATEMENTS_CSV,
  UNPAID_STATEMENT,
} from '../adminFixtures';
import type { FakeServer } from '../FakeServer';
import { createId, createPage, createTimestamp } from '../fixtures';

function registerAreaRoutes(server: FakeServer): void {
  let area = ADMIN_AREA;
  server.handle('get', '/admin/areas', () => createPage([area]));
  server.handle('patch', '/admin/areas/{areaId}', ({ body }) => {
    area = { ...area, active: body.active ?? area.active, minAge: body.minAge ?? area.minAge };
    return area;
  });
  server.handle('post', '/admin/areas/{areaId}/closures', ({ body }) => {
    const closure = { ...body, id: createId(841) };
    area = { ...area, closures: [closure] };
    return { closure, cancelledOrderCount: 2 };
  });
  server.handle('delete', '/admin/areas/{areaId}/closures/{closureId}', () => {
    area = { ...area, closures: [] };
    return area;
  });
}

function registerStoreRoutes(server: FakeServer): void {
  let store = ADMIN_STORE;
  const changeStore = ({ body }: { body: Partial<typeof store> }) =>
    (store = { ...store, ...body });
  server.handle('get', '/admin/stores', () => createPage([store]));
  server.handle('post', '/admin/stores', changeStore);
  server.handle('get', '/admin/stores/{storeId}', () => store);
  server.handle('put', '/admin/stores/{storeId}', changeStore);
  server.handle('put', '/admin/stores/{storeId}/affiliation', changeStore);
  server.handle('post', '/admin/stores/{storeId}/qr-rotation', () => undefined);
  server.handle('post', '/admin/stores/{storeId}/staff', ({ body: { phone } }) => {
    const member = { id: createId(851), phone, name: null, hasSignedIn: false };
    return changeStore({ body: { staff: [...store.staff, member] } });
  });
  server.handle('delete', '/admin/stores/{storeId}/staff/{userId}', ({ params }) =>
    changeStore({ body: { staff: store.staff.filter(({ id }) => id !== params.userId) } }),
  );
}

function registerProductRoutes(server: FakeServer): void {
  let product = ADMIN_PRODUCT;
  const changeProduct = ({ body }: { body: Partial<typeof product> }) =>
    (product = { ...product, ...body });
  server.handle('get', '/admin/products', () => createPage([product]));
  server.handle('post', '/admin/products', changeProduct);
  server.handle('get', '/admin/products/{productId}', () => product);
  server.handle('put', '/admin/products/{productId}', changeProduct);
}

function registerTicketRoutes(server: FakeServer): void {
  let ticket = ADMIN_TICKET;
  const closeTicket = () => (ticket = { ...ticket, status: 'closed' });
  server.handle('get', '/admin/tickets', ({ query }) =>
    createPage(query.get('status') === ticket.status ? [ticket] : []),
  );
  server.handle('get', '/admin/tickets/{ticketId}', () => ticket);
  server.handle('post', '/admin/tickets/{ticketId}/messages', ({ body }) => {
    const id = ticket.messages.length + 1;
    const message = { ...body, id, author: 'support' as const, createdAt: createTimestamp() };
    ticket = { ...ticket, status: 'answered', messages: [...ticket.messages, message] };
    return ticket;
  });
  server.handle('post', '/admin/tickets/{ticketId}/close', closeTicket);
  server.handle('post', '/admin/tickets/{ticketId}/payout', closeTicket);
}

function registerPayoutRoutes(server: FakeServer): void {
  let statement = UNPAID_STATEMENT;
  let topUp = LATE_TOP_UP;
  let caps = { balanceCapPaise: 1_000_000, monthlyLoadCapPaise: 1_000_000 };
  server.handle('get', '/admin/statements', ({ query }) => ({
    ...createPage(query.get('status') === statement.status ? [statement] : []),
    todayPaise: 0,
    unpaidPaise: statement.paidAt ? 0 : statement.totalPaise,
  }));
  server.handle('get', '/admin/statements/export', () => new Response(STATEMENTS_CSV));
  server.handle('post', '/admin/statements/{statementId}/payout', ({ body }) => {
    statement = { ...statement, ...body, status: 'paid', paidAt: createTimestamp() };
    return statement;
  });
  server.handle('get', '/admin/late-topups', ({ query }) =>
    createPage(query.get('refunded') === String(topUp.refundedAt !== null) ? [topUp] : []),
  );
  server.handle('post', '/admin/late-topups/{topUpId}/refund', ({ body }) => {
    topUp = { ...topUp, refundedAt: createTimestamp(), refundReference: body.bankReference };
    return topUp;
  });
  server.handle('get', '/admin/wallet-caps', () => caps);
  server.handle('put', '/admin/wallet-caps', ({ body }) => (caps = body));
}

function registerUserRoutes(server: FakeServer): void {
  let user = ADMIN_USER;
  server.handle('get', '/admin/users', ({ query }) =>
    createPage(query.get('phone') === user.phone ? [user] : []),
  );
  server.handle('get', '/admin/users/{userId}', () => user);
  server.handle('get', '/admin/users/{userId}/orders', () => createPage([]));
  server.handle('get', '/admin/users/{userId}/transactions', () => createPage([]));
  server.handle('put', '/admin/users/{userId}/dob', ({ body }) => (user = { ...user, ...body }));
  server.handle('delete', '/admin/users/{userId}/sessions', () => {
    user = { ...user, sessionCount: 0 };
    return user;
  });
}

export function registerAdminRoutes(server: FakeServer): void {
  server.handle('get', '/admin/overview', () => ({
    openTicketCount: 1,
    unpaidStatementCount: 1,
    lateTopUpCount: 1,
  }));
  server.handle('get', '/admin/audit-entries', () => createPage([AUDIT_ENTRY]));
  server.handle('get', '/admin/feedback', () => createPage([]));
  server.handle('get', '/admin/feedback/summary', () => ({
    ratingCount: 0,
    averageRating: null,
    requestedCities: [{ name: 'Bengaluru', requestCount: 12 }],
  }));
  registerAreaRoutes(server);
  registerStoreRoutes(server);
  registerProductRoutes(server);
  registerTicketRoutes(server);
  registerPayoutRoutes(server);
  registerUserRoutes(server);
}
