import Wallet from 'lucide-react-native/icons/wallet';

import type { WalletTransactionView } from '@/api/schema';
import { formatSignedRupees } from '@/core/money';
import { useUserTransactions } from '@/hooks/admin/useAdminUsers';
import { flattenPages } from '@/hooks/pagination';
import { peopleText as text } from '@/i18n/admin/people';
import { formatDay, formatTime, joinDetails } from '@/i18n/format';
import { walletText } from '@/i18n/wallet';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { TransactionIcon } from '@/ui/components/TransactionIcon';
import { Typography } from '@/ui/components/Typography';

function UserTransactionRow({ transaction }: { transaction: WalletTransactionView }) {
  const { type, status, amountPaise, description, createdAt } = transaction;
  const typeName = walletText.transactionTypes[type];
  const settledColor = amountPaise > 0 ? 'success' : 'textPrimary';
  return (
    <ListRow
      title={typeName}
      subtitle={joinDetails(description !== typeName && description, formatTime(createdAt))}
      leading={<TransactionIcon type={type} />}
      trailing={
        <>
          <Typography
            variant="amountLight"
            color={status === 'done' ? settledColor : 'textSecondary'}
          >
            {formatSignedRupees(amountPaise)}
          </Typography>
          {status !== 'done' && (
            <Badge tone="warning" label={walletText.transactionStatuses[status]} />
          )}
        </>
      }
    />
  );
}

export function UserTransactionsScreen({ userId }: { userId: string }) {
  return (
    <Screen title={text.transactions}>
      <QueryList
        query={useUserTransactions(userId)}
        getItems={(data) => flattenPages(data)}
        getKey={(transaction) => transaction.id}
        getGroup={(transaction) => formatDay(transaction.createdAt)}
        renderRow={(transaction) => <UserTransactionRow transaction={transaction} />}
        empty={<MessageView icon={Wallet} title={text.noTransactions} />}
      />
    </Screen>
  );
}
