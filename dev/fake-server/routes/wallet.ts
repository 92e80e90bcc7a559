import type {
  ScanPayReceipt,
  SpendingLimitsView,
  TopUpView,
  WalletTransactionView,
  WalletView,
} from '@/api/schema';

import { createProblemResponse, type FakeServer } from '../FakeServer';
import { createId, createPage, createTimestamp, STORE } from '../fixtures';

export const STORE_QR_TEXT = 'pegwise-pay:fake-token';

export const NO_LIMITS: SpendingLimitsView = {
  monthlyLimitPaise: null,
  spentPaise: 32_000,
  remainingPaise: null,
  resetsAt: createTimestamp(20 * 24),
  pendingLimit: null,
  excludedUntil: null,
};

export const WALLET: WalletView = {
  balancePaise: 234_000,
  balanceCapPaise: 1_000_000,
  monthlyLoadCapPaise: 1_000_000,
  monthlyLoadPaise: 380_000,
  addablePaise: 620_000,
  bindingCap: 'monthlyLoad',
  topUpsAvailable: true,
  pendingTopUps: [],
  limits: NO_LIMITS,
};

export const PENDING_TOP_UP: TopUpView = {
  id: createId(601),
  amountPaise: 50_000,
  status: 'pending',
  paymentUrl: 'https://provider.pegwise.test/pay',
  createdAt: createTimestamp(),
  expiresAt: createTimestamp(10 / 60),
  lateSuccessAt: null,
  refundedAt: null,
};

export const RECEIPT: ScanPayReceipt = {
  id: createId(602),
  reference: '4F2K',
  amountPaise: 32_000,
  refundedPaise: 0,
  refundedAt: null,
  createdAt: createTimestamp(),
  store: { id: STORE.id, name: STORE.name, address: STORE.address },
};

export const TRANSACTION: WalletTransactionView = {
  id: createId(603),
  type: 'scanpay',
  amountPaise: -RECEIPT.amountPaise,
  status: 'done',
  ref: RECEIPT.id,
  refType: 'scanpay',
  description: STORE.name,
  createdAt: RECEIPT.createdAt,
};

export function registerWalletRoutes(server: FakeServer): void {
  server.handle('get', '/wallet', () => WALLET);
  server.handle('get', '/wallet/transactions', () => createPage([TRANSACTION]));
  server.handle('post', '/wallet/topups', ({ body }) => ({ ...PENDING_TOP_UP, ...body }));
  server.handle('get', '/wallet/topups/{topUpId}', () => PENDING_TOP_UP);
  server.handle('put', '/wallet/spending-limit', ({ body }) => ({
    ...NO_LIMITS,
    monthlyLimitPaise: body.monthlyLimitPaise,
    remainingPaise: body.monthlyLimitPaise,
  }));
  server.handle('post', '/wallet/self-exclusion', ({ body }) => ({
    ...NO_LIMITS,
    excludedUntil: createTimestamp(body.days * 24),
  }));
  server.handle('post', '/scanpay/resolve', ({ body }) =>
    body.qrText === STORE_QR_TEXT ? RECEIPT.store : createProblemResponse(422, 'qr_foreign'),
  );
  server.handle('post', '/scanpay', ({ body }) => ({ ...RECEIPT, amountPaise: body.amountPaise }));
  server.handle('get', '/scanpay/{paymentId}', () => RECEIPT);
}
