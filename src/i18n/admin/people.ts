import type { OrderLine, Role } from '@/api/schema';
import { formatPhone } from '@/core/phone';
import { formatCount, formatVolume } from '@/i18n/format';

export const peopleText = {
  title: 'People',
  phone: 'Mobile number',
  find: 'Find account',
  introTitle: 'Look up an account',
  introMessage: 'See its orders and wallet, correct a date of birth, or sign out a lost phone.',
  notFoundTitle: 'No account with this number',
  notFoundMessage: 'Check the number. A deleted account can’t be found by its number.',

  detailTitle: 'Account',
  deletedAccount: 'Deleted account',
  roles: { customer: 'Customer', staff: 'Staff', admin: 'Admin' } satisfies Record<Role, string>,
  joined: (date: string) => `Joined ${date}`,
  deleted: (date: string) => `Deleted ${date}`,
  balance: 'Wallet balance',
  orders: 'Orders',
  orderLine: ({ qty, name, volumeMl }: OrderLine) => `${qty} × ${name}, ${formatVolume(volumeMl)}`,
  noOrders: 'No orders yet',
  transactions: 'Transactions',
  noTransactions: 'No transactions yet',
  worksAt: 'Works here',
  actions: 'Actions by this person',
  history: 'Changes to this account',

  birthDate: 'Date of birth',
  birthDateDetail: (date: string, age: number) => `${date} (${age})`,
  noBirthDate: 'Not given yet',
  birthDateHint: 'Check a photo ID first. The date decides where this person can buy.',
  birthDateSaved: 'Date of birth corrected',
  revokeSessions: 'Sign out everywhere',
  signedOut: 'Not signed in on any phone',
  sessionCount: (count: number) => `Signed in on ${formatCount(count, 'phone')}`,
  confirmRevoke: (person: string) => ({
    title: `Sign out ${person}?`,
    message: 'Every phone goes back to sign-in. Their wallet and orders are not affected.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  }),
};

/** The name, else the number. A deleted account has neither. */
export function formatPerson({ name, phone }: { name?: string | null; phone: string | null }) {
  return name ?? (phone ? formatPhone(phone) : peopleText.deletedAccount);
}
