import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useWallet, useWalletTransactions } from '@/hooks/useWallet';
import { commonText } from '@/i18n/common';
import { formatDay } from '@/i18n/format';
import { walletText as text } from '@/i18n/wallet';
import { Chip } from '@/ui/components/Chip';
import { PageTitle } from '@/ui/components/Headings';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { PendingTopUpNotices } from '@/ui/payments/PendingTopUpNotices';
import { TopUpSheet } from '@/ui/payments/TopUpSheet';
import { BalanceCard } from '@/ui/wallet/BalanceCard';
import { TransactionRow } from '@/ui/wallet/TransactionRow';

export function WalletScreen() {
  const wallet = useWallet();
  const transactions = useWalletTransactions();
  const [sheet, setSheet] = useState<{ topUpId?: string } | null>(null);
  const openTopUp = (topUpId: string) => setSheet({ topUpId });
  const openLimits = () => router.push('/limits');
  const refetchBoth = () => Promise.all([wallet.refetch(), transactions.refetch()]);
  const remainingPaise = wallet.data?.limits.remainingPaise ?? null;

  const header = (
    <>
      <PageTitle
        title={text.title}
        actions={<Chip label={text.limits} icon={Gauge} onPress={openLimits} />}
      />
      <BalanceCard wallet={wallet.data} onTopUp={() => setSheet({})} />
      {/* If both failed, the list reports it. */}
      {wallet.isError && !transactions.isError && (
        <Notice title={text.balanceFailed} actionLabel={commonText.retry} onPress={refetchBoth} />
      )}
      <PendingTopUpNotices topUps={wallet.data?.pendingTopUps ?? []} onResume={openTopUp} />
      {remainingPaise !== null && (
        <Notice
          tone="neutral"
          icon={Gauge}
          title={text.limitRemaining(formatRupees(remainingPaise))}
          onPress={openLimits}
        />
      )}
    </>
  );

  return (
    <Screen isTab>
      <QueryList
        query={{ ...transactions, refetch: refetchBoth }}
        getItems={(data) => flattenPages(data)}
        getKey={(transaction) => transaction.id}
        getGroup={(transaction) => formatDay(transaction.createdAt)}
        renderRow={(transaction) => (
          <TransactionRow transaction={transaction} onOpenTopUp={openTopUp} />
        )}
        header={header}
        placeholderLeadingSize={40}
        empty={
          <MessageView icon={ReceiptText} title={text.emptyTitle} message={text.emptyMessage} />
        }
      />
      {sheet && <TopUpSheet initialTopUpId={sheet.topUpId} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
