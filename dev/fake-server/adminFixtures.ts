import type {
  AdminAreaView,
  AdminStoreView,
  AdminTicketView,
  AdminUserView,
  AuditEntryView,
  LateTopUpView,
  ProductRecord,
  StatementView,
} from '@/api/schema';
import { getIndiaDate } from '@/core/calendar';

import { ADMIN, CHENNAI, createId, createTimestamp, CUSTOMER, RUM, STAFF, STORE } from './fixtures';

export const ADMIN_AREA: AdminAreaView = { ...CHENNAI, storeCount: 1, closures: [] };

export const ADMIN_STORE: AdminStoreView = {
  id: STORE.id,
  areaId: STORE.areaId,
  name: STORE.name,
  address: STORE.address,
  lat: STORE.lat,
  lng: STORE.lng,
  licenceNumber: 'FL-4101',
  affiliated: true,
  hours: [{ day: 0, opens: '12:00', closes: '22:00' }],
  overchargeCount: 0,
  openOrderCount: 2,
  staff: [{ id: STAFF.id, phone: STAFF.phone, name: 'Karthik', hasSignedIn: true }],
};

export const ADMIN_PRODUCT: ProductRecord = {
  id: RUM.productId,
  name: RUM.name,
  genre: RUM.genre,
  volumeMl: RUM.volumeMl,
};

export const ADMIN_USER: AdminUserView = {
  ...CUSTOMER,
  storeName: null,
  balancePaise: 48_000,
  sessionCount: 1,
  createdAt: createTimestamp(-240),
  deletedAt: null,
};

export const ADMIN_TICKET: AdminTicketView = {
  id: createId(801),
  number: 1042,
  kind: 'general',
  subject: 'My top-up is missing',
  status: 'open',
  order: null,
  photoUrls: [],
  messages: [{ id: 1, author: 'customer', text: 'I paid ₹500.', createdAt: createTimestamp(-1) }],
  createdAt: createTimestamp(-1),
  updatedAt: createTimestamp(-1),
  customer: { id: CUSTOMER.id, phone: CUSTOMER.phone, name: null, balancePaise: 48_000 },
};

export const UNPAID_STATEMENT: StatementView = {
  id: createId(811),
  storeId: STORE.id,
  storeName: STORE.name,
  day: getIndiaDate(createTimestamp(-24)),
  status: 'unpaid',
  totalPaise: 1_248_000,
  rowCount: 14,
  paidAt: null,
  bankReference: null,
};

export const LATE_TOP_UP: LateTopUpView = {
  id: createId(821),
  userId: CUSTOMER.id,
  phone: CUSTOMER.phone,
  amountPaise: 50_000,
  createdAt: createTimestamp(-3),
  lateSuccessAt: createTimestamp(-2),
  refundedAt: null,
  refundReference: null,
};

export const AUDIT_ENTRY: AuditEntryView = {
  id: createId(831),
  actor: ADMIN,
  action: 'store.create',
  targetId: STORE.id,
  summary: `Added ${STORE.name}.`,
  createdAt: createTimestamp(-1),
};

/** Starts with the byte-order mark, as the server's file does. */
export const STATEMENTS_CSV = '\uFEFF"Statement","Day","Store"\r\n';
