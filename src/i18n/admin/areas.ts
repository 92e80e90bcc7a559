import type { ClosureRequest, RetailerType } from '@/api/schema';
import { isWholeDay } from '@/core/closures';
import { formatCount, formatDate, formatDateTime } from '@/i18n/format';

export const areaText = {
  title: 'Areas',
  detailTitle: 'Area',
  on: 'On',
  off: 'Off',
  closedNow: 'Closed now',
  emptyTitle: 'No areas yet',
  storeCount: (count: number) => formatCount(count, 'store'),
  ageLimit: (minAge: number) => `${minAge} and over`,
  retailers: { state: 'State-run retailer', private: 'Private retailers' } satisfies Record<
    RetailerType,
    string
  >,

  active: 'Open for sales',
  activeDetail: 'Customers can order, gift and pay here',
  inactiveDetail: 'Open orders and gifts can still be collected',
  confirmTurnOff: (name: string) => ({
    title: `Turn off ${name}?`,
    message: 'New sales stop at once. Open orders and gifts can still be collected.',
    confirmLabel: 'Turn off',
    isDestructive: true,
  }),
  confirmTurnOn: (name: string) => ({
    title: `Turn on ${name}?`,
    message: 'Customers can order, gift and pay there at once.',
    confirmLabel: 'Turn on',
  }),
  minAge: 'Minimum age',
  minAgeField: 'Age in years',
  minAgeHint: 'It applies at once to browsing, paying and collecting in this area.',
  minAgeInvalid: (min: number, max: number) => `Enter an age from ${min} to ${max}.`,

  closures: 'Dry days and closures',
  noClosures: 'None planned. Add dry days early, so that customers can plan around them.',
  addClosure: 'Add closure',
  period: (closure: ClosureRequest) =>
    isWholeDay(closure)
      ? `${formatDate(closure.startsAt)}, all day`
      : `${formatDateTime(closure.startsAt)} to ${formatDateTime(closure.endsAt)}`,
  endClosure: (reason: string) => `Remove ${reason}`,
  confirmEndClosure: (reason: string) => ({
    title: `Remove “${reason}”?`,
    message: 'Stores go back to their usual hours. Orders already refunded stay refunded.',
    confirmLabel: 'Remove closure',
    isDestructive: true,
  }),

  reason: 'Reason',
  reasonHint: 'Customers see this, for example “Republic Day”.',
  startsAt: 'Starts',
  endsAt: 'Ends',
  saveClosure: 'Save closure',
  endBeforeStart: 'The end must be after the start.',
  closureEffect: 'Orders that can no longer be collected are refunded, and their customers told.',
  confirmClosure: (name: string, period: string) => ({
    title: `Close every store in ${name}?`,
    message: `${period}. Refunds can’t be undone.`,
    confirmLabel: 'Close stores',
    isDestructive: true,
  }),
  closureAdded: 'Closure added',
  refundedOrders: (count: number) =>
    count === 0
      ? 'No orders had to be refunded.'
      : `${formatCount(count, 'order was', 'orders were')} refunded.`,
};
