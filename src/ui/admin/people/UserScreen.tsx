import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AdminUserView } from '@/api/schema';
import { formatPhone } from '@/core/phone';
import { useAdminUser } from '@/hooks/admin/useAdminUsers';
import { formatPerson, peopleText as text } from '@/i18n/admin/people';
import { formatDate, joinDetails } from '@/i18n/format';
import { UserAccess } from '@/ui/admin/people/UserAccess';
import { DetailHeading } from '@/ui/admin/shared/DetailHeading';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { AmountCard } from '@/ui/components/AmountCard';
import { RowCard } from '@/ui/components/Card';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

function UserDetails({ user }: { user: AdminUserView }) {
  const membership = user.deletedAt
    ? text.deleted(formatDate(user.deletedAt))
    : text.joined(formatDate(user.createdAt));
  const secondaryPhone = user.name && user.phone ? formatPhone(user.phone) : '';
  return (
    <>
      <DetailHeading
        title={formatPerson(user)}
        details={[secondaryPhone, joinDetails(text.roles[user.role], membership)]}
      />
      <AmountCard label={text.balance} amountPaise={user.balancePaise} />
      <RowCard>
        <IconRow
          icon={ReceiptText}
          title={text.orders}
          onPress={() => router.push(`/admin/user/${user.id}/orders`)}
        />
        <IconRow
          icon={Wallet}
          title={text.transactions}
          onPress={() => router.push(`/admin/user/${user.id}/transactions`)}
        />
        <IconRow
          icon={ScrollText}
          title={text.history}
          onPress={() => router.push(`/admin/audit?targetId=${user.id}`)}
        />
        {user.role !== 'customer' && (
          <IconRow
            icon={ShieldCheck}
            title={text.actions}
            onPress={() => router.push(`/admin/audit?actorId=${user.id}`)}
          />
        )}
        {user.storeName !== null && (
          <IconRow
            icon={Store}
            title={user.storeName}
            subtitle={text.worksAt}
            onPress={() => router.push(`/admin/store/${user.storeId}`)}
          />
        )}
      </RowCard>
      {!user.deletedAt && <UserAccess user={user} />}
    </>
  );
}

export function UserScreen({ userId }: { userId: string }) {
  return (
    <Screen title={text.detailTitle}>
      <ScrollContent>
        <QueryView query={useAdminUser(userId)} placeholderLeadingSize={40}>
          {(user) => <UserDetails user={user} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
