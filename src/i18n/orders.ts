import type { OrderStatus } from '@/api/schema';
import { formatCount } from '@/i18n/format';

export const ordersText = {
  statusLabels: {
    Paid: 'Paid',
    Ready: 'Ready',
    Collected: 'Collected',
    Cancelled: 'Cancelled',
    Expired: 'Expired',
  } satisfies Record<OrderStatus, string>,
  statusTitles: {
    Paid: 'Paid and waiting for you',
    Ready: 'Ready to collect',
    Collected: 'Order collected',
    Cancelled: 'Order cancelled',
    Expired: 'Order expired',
  } satisfies Record<OrderStatus, string>,
  collectBy: (time: string) => `Collect by ${time}`,
  moreOrders: (count: number) => `${formatCount(count, 'more order')} to collect`,
};
