import type {
  Handover,
  PriceListPreview,
  QueuedOrder,
  StatementView,
  StockEntry,
  StorePaymentView,
  StoreSettings,
} from '@/api/schema';
import { getIndiaDate } from '@/core/calendar';
import { WEEKDAYS } from '@/core/schedule';

import type { FakeServer } from '../FakeServer';
import { BEER, createId, createPage, createTimestamp, RUM, STORE } from '../fixtures';

const QUEUED_ORDER: QueuedOrder = {
  id: createId(701),
  number: 1042,
  status: 'Paid',
  items: [
    { ...RUM, qty: 1 },
    { ...BEER, qty: 4 },
  ],
  totalPaise: 148_000,
  createdAt: createTimestamp(-0.2),
  readyAt: null,
  expiresAt: createTimestamp(47.8),
};

const ORDER_HANDOVER: Handover = {
  kind: 'order',
  id: QUEUED_ORDER.id,
  orderNumber: QUEUED_ORDER.number,
  items: QUEUED_ORDER.items,
  amountPaise: QUEUED_ORDER.totalPaise,
  minAge: 21,
};

export const GIFT_HANDOVER: Handover = {
  kind: 'gift',
  id: createId(702),
  orderNumber: null,
  items: [{ ...RUM, qty: 1 }],
  amountPaise: RUM.pricePaise,
  minAge: 21,
};

const STORE_PAYMENT: StorePaymentView = {
  id: createId(703),
  reference: '4F2K',
  amountPaise: 32_000,
  refundedPaise: 0,
  refundedAt: null,
  createdAt: createTimestamp(),
  refundable: true,
};

export const STOCK_ENTRY: StockEntry = {
  ...RUM,
  inStock: true,
  updatedAt: createTimestamp(-1),
  version: 1,
};

export const STORE_SETTINGS: StoreSettings = {
  id: STORE.id,
  areaId: STORE.areaId,
  name: STORE.name,
  address: STORE.address,
  licenceNumber: '604',
  affiliated: true,
  hours: WEEKDAYS.map((day) => ({ day, opens: '12:00', closes: '22:00' })),
  pause: null,
  areaClosures: [],
  openOrderCount: 1,
};

export const PAID_STATEMENT: StatementView = {
  id: createId(704),
  storeId: STORE.id,
  storeName: STORE.name,
  day: getIndiaDate(createTimestamp(-24)),
  status: 'paid',
  totalPaise: 148_000,
  rowCount: 1,
  paidAt: createTimestamp(-1),
  bankReference: 'HDFCN52027011',
};

const IMPORT_COUNTS = { newCount: 1, changedCount: 0, unchangedCount: 0, rejectedCount: 0 };

const PRICE_LIST_PREVIEW: PriceListPreview = {
  columns: [
    { title: 'Name', sample: 'Kingfisher Strong 650ml' },
    { title: 'MRP', sample: '160' },
  ],
  mappings: [
    { field: 'name', title: 'Name', needsChoice: false, suggestedTitles: ['Name'] },
    { field: 'price', title: 'MRP', needsChoice: false, suggestedTitles: ['MRP'] },
  ],
  changes: {
    ...IMPORT_COUNTS,
    largeChangeCount: 0,
    newRows: [
      {
        ...BEER,
        lineNumber: 2,
        inStock: true,
        previousPricePaise: null,
        previousInStock: null,
        isLargeChange: false,
      },
    ],
    changedRows: [],
    unchangedRows: [],
    rejectedRows: [],
  },
  catalogueVersion: 7,
};

export function createOrderQueue(orders: QueuedOrder[], entryLockedUntil: string | null = null) {
  const paidCount = orders.filter(({ status }) => status === 'Paid').length;
  return {
    ...createPage(orders),
    paidCount,
    readyCount: orders.length - paidCount,
    entryLockedUntil,
  };
}

export function createStockPage(entries: StockEntry[]) {
  return {
    ...createPage(entries),
    itemCount: entries.length,
    inStockCount: entries.filter(({ inStock }) => inStock).length,
    stockConfirmedAt: STORE.stockConfirmedAt,
  };
}

function registerHandoverRoutes(server: FakeServer): void {
  server.handle('get', '/stores/{storeId}/orders', () => createOrderQueue([QUEUED_ORDER]));
  server.handle('post', '/stores/{storeId}/orders/{orderId}/ready', () => ({
    ...QUEUED_ORDER,
    status: 'Ready' as const,
  }));
  server.handle('post', '/stores/{storeId}/orders/{orderId}/cancel', () => ({
    ...QUEUED_ORDER,
    status: 'Cancelled' as const,
  }));
  server.handle('post', '/stores/{storeId}/handover/look-up', ({ body }) =>
    body.code.length === 8 ? GIFT_HANDOVER : ORDER_HANDOVER,
  );
  server.handle('post', '/stores/{storeId}/handover/collect', () => ORDER_HANDOVER);
  server.handle('post', '/gifts/redeem', () => GIFT_HANDOVER);
}

function registerStockRoutes(server: FakeServer): void {
  server.handle('get', '/stores/{storeId}/stock', () => createStockPage([STOCK_ENTRY]));
  server.handle('put', '/stores/{storeId}/stock/{productId}', ({ body, params }) => ({
    ...STOCK_ENTRY,
    ...(params.productId === BEER.productId && BEER),
    pricePaise: body.pricePaise,
    inStock: body.inStock,
    version: (body.expectedVersion ?? 0) + 1,
  }));
  server.handle('post', '/stores/{storeId}/stock-confirmation', () => ({
    stockConfirmedAt: createTimestamp(),
  }));
  server.handle('get', '/stores/{storeId}/unlisted-products', () =>
    createPage([{ ...BEER, id: BEER.productId }]),
  );
  server.handle('get', '/stores/{storeId}/price-list', () => new Response('Name,Price (Rs)\r\n'));
  server.handle('post', '/stores/{storeId}/price-list/preview', () => PRICE_LIST_PREVIEW);
  server.handle('post', '/stores/{storeId}/price-list', () => IMPORT_COUNTS);
}

function registerEarningRoutes(server: FakeServer): void {
  server.handle('get', '/stores/{storeId}/payments', () => createPage([STORE_PAYMENT]));
  server.handle('post', '/stores/{storeId}/payments/{paymentId}/refund', ({ body }) => ({
    ...STORE_PAYMENT,
    refundedPaise: body.amountPaise,
    refundedAt: createTimestamp(),
    refundable: false,
  }));
  server.handle('get', '/stores/{storeId}/statements', () => ({
    ...createPage([PAID_STATEMENT]),
    todayPaise: 0,
    unpaidPaise: 0,
  }));
  server.handle('get', '/stores/{storeId}/statements/{statementId}', () => ({
    ...createPage([
      {
        id: createId(705),
        source: 'order' as const,
        sourceId: createId(706),
        description: 'Order 1039',
        amountPaise: PAID_STATEMENT.totalPaise,
        staffId: createId(2),
        staffName: 'Selvam',
        createdAt: createTimestamp(-24),
      },
    ]),
    statement: PAID_STATEMENT,
  }));
}

function registerSettingsRoutes(server: FakeServer): void {
  server.handle('get', '/stores/{storeId}/settings', () => STORE_SETTINGS);
  server.handle('get', '/stores/{storeId}/payment-qr', () => ({
    qrText: 'pegwise-pay:fake-token',
    store: STORE,
  }));
  server.handle('put', '/stores/{storeId}/hours', ({ body }) => ({
    settings: { ...STORE_SETTINGS, hours: body.hours },
    cancelledOrderCount: 0,
  }));
  server.handle('put', '/stores/{storeId}/pause', ({ body }) => ({
    settings: {
      ...STORE_SETTINGS,
      pause: { id: createId(707), startsAt: createTimestamp(), ...body },
    },
    cancelledOrderCount: 0,
  }));
  server.handle('delete', '/stores/{storeId}/pause', () => STORE_SETTINGS);
}

export function registerConsoleRoutes(server: FakeServer): void {
  registerHandoverRoutes(server);
  registerStockRoutes(server);
  registerEarningRoutes(server);
  registerSettingsRoutes(server);
}
