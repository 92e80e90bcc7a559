import { getOpenStatus, type OpenInterval } from '@/core/openStatus';

export const ORDER_LIFETIME_MS = 48 * 60 * 60_000;

interface OrderState {
  status: 'Paid' | 'Ready' | 'Collected' | 'Cancelled' | 'Expired';
  expiresAt: string;
}

export function isAwaitingPickup({ status }: Pick<OrderState, 'status'>): boolean {
  return status === 'Paid' || status === 'Ready';
}

/** The status by the clock: a cached order, or one that the server has yet to refund, can be overdue. */
export function getCurrentStatus(order: OrderState, now: number): OrderState['status'] {
  return isAwaitingPickup(order) && Date.parse(order.expiresAt) <= now ? 'Expired' : order.status;
}

/** Whether an order placed at `now` could be collected from a store with these open intervals. */
export function opensBeforeExpiry(intervals: readonly OpenInterval[], now: number): boolean {
  const status = getOpenStatus(intervals, now);
  if (status.isOpen) return true;
  return status.opensAt !== null && Date.parse(status.opensAt) < now + ORDER_LIFETIME_MS;
}
