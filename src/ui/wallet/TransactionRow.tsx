import { router } from 'expo-router';

import type { TransactionType, WalletTransactionView } from '@/api/schema';
import { formatRupees, formatSignedRupees } from '@/core/money';
import { formatTime, joinDetails } from '@/i18n/format';
import { walletText as text } from '@/i18n/wallet';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { TransactionIcon } from '@/ui/components/TransactionIcon';
import { Typography } from '@/ui/components/Typography';

function describeTransaction({ type, status, description }: WalletTransactionView) {
  const typeName = text.transactionTypes[type];
  switch (type) {
    case 'order':
    case 'scanpay':
    case 'gift':
      return { title: description, detail: typeName };
    case 'refund':
      return { title: typeName, detail: description };
    case 'topup':
    case 'payout':
      return { title: typeName, detail: status === 'failed' && text.nothingAdded };
  }
}

/** Only a completed transaction has a sign, because only it changed the balance. */
function TransactionAmount({ amountPaise, status }: WalletTransactionView) {
  if (status === 'done') {
    return (
      <Typography variant="amountLight" color={amountPaise > 0 ? 'success' : 'textPrimary'}>
        {formatSignedRupees(amountPaise)}
      </Typography>
    );
  }
  return (
    <>
      <Typography variant="amountLight" color="textSecondary">
        {formatRupees(amountPaise)}
      </Typography>
      <Badge
        label={text.transactionStatuses[status]}
        tone={status === 'failed' ? 'error' : 'warning'}
      />
    </>
  );
}

interface TransactionRowProps {
  transaction: WalletTransactionView;
  onOpenTopUp: (topUpId: string) => void;
}

export function TransactionRow({ transaction, onOpenTopUp }: TransactionRowProps) {
  const { type, ref: resourceId, refType, createdAt } = transaction;
  const { title, detail } = describeTransaction(transaction);
  const pressHandlers: Partial<Record<TransactionType, () => void>> = {
    topup: () => onOpenTopUp(resourceId),
    order: () => router.push(`/order/${resourceId}`),
    gift: () => router.push(`/gift/${resourceId}`),
    scanpay: () => router.push(`/payment/${resourceId}`),
  };
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(detail, formatTime(createdAt))}
      leading={<TransactionIcon type={type} />}
      trailing={<TransactionAmount {...transaction} />}
      onPress={pressHandlers[refType]}
    />
  );
}
