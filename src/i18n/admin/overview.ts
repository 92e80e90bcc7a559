import { formatCount } from '@/i18n/format';

export const overviewText = {
  tabs: {
    overview: 'Overview',
    stores: 'Stores',
    tickets: 'Tickets',
    payouts: 'Payouts',
    people: 'People',
  },
  overline: 'Pegwise operations',
  account: 'Account',
  waiting: 'Waiting for you',
  nothingWaiting: 'All caught up',
  openTickets: 'Open tickets',
  unpaidStatements: 'Unpaid statements',
  lateTopUps: 'Late top-ups',
  manage: 'Manage',
  review: 'Review',
  areasDetail: 'Dry days, minimum age, on or off',
  productsDetail: 'The catalogue that all stores share',
  walletCapsDetail: 'Balance and monthly limits',
  feedbackDetail: 'Ratings and requested cities',
  auditDetail: 'What admins and staff did',
};

export const feedbackReviewText = {
  title: 'Feedback',
  sections: { comments: 'Comments', cities: 'Cities' },
  averageOf: (count: number) => `Average of ${formatCount(count, 'rating')}`,
  rating: (rating: number) => `${rating} out of 5`,
  askedFor: (city: string) => `Asked for ${city}`,
  requestCount: (count: number) => formatCount(count, 'request'),
  emptyTitle: 'No feedback yet',
  emptyMessage: 'Ratings and comments from the app appear here.',
  noCitiesTitle: 'No cities requested yet',
  noCitiesMessage: 'People outside the active areas can ask for their city.',
};

export const auditText = {
  title: 'Audit log',
  history: 'History',
  emptyTitle: 'Nothing recorded yet',
  emptyMessage: 'Changes by admins and store staff appear here.',
};
