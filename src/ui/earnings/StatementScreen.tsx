import Gift from 'lucide-react-native/icons/gift';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { EarningSource, EarningView, StatementView } from '@/api/schema';
import { formatSignedRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useStoreStatement } from '@/hooks/useStoreStatements';
import { earningsText as text } from '@/i18n/earnings';
import { formatDate, formatLongDate, formatTime, joinDetails } from '@/i18n/format';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { AmountCard } from '@/ui/components/AmountCard';
import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

const SOURCE_ICONS: Record<EarningSource, IconComponent> = {
  order: ReceiptText,
  gift: Gift,
  scanpay: ScanLine,
  scanpay_refund: Undo2,
};

function describePayout({ status, paidAt, bankReference }: StatementView): string {
  if (paidAt && bankReference) return text.statementPaid(formatDate(paidAt), bankReference);
  return status === 'open' ? text.statementOpen : text.statementUnpaid;
}

function EarningRow({ earning }: { earning: EarningView }) {
  const { source, staffName, amountPaise } = earning;
  return (
    <ListRow
      title={text.sources[source](earning.description)}
      subtitle={joinDetails(formatTime(earning.createdAt), staffName && text.handledBy(staffName))}
      leading={<IconCircle icon={SOURCE_ICONS[source]} />}
      trailing={
        <Typography variant="amount" color={amountPaise > 0 ? 'success' : 'textPrimary'}>
          {formatSignedRupees(amountPaise)}
        </Typography>
      }
    />
  );
}

export function StatementScreen({ statementId }: { statementId: string }) {
  const detail = useStoreStatement(useConsoleStoreId(), statementId);
  const statement = detail.data?.pages[0]?.statement;
  return (
    <Screen title={text.statement}>
      <QueryList
        query={detail}
        getItems={flattenPages<EarningView>}
        getKey={({ id }) => id}
        getGroup={() => text.rowCount(statement?.rowCount ?? 0)}
        renderRow={(earning) => <EarningRow earning={earning} />}
        header={
          statement && (
            <AmountCard
              label={formatLongDate(statement.day)}
              amountPaise={statement.totalPaise}
              detail={describePayout(statement)}
            />
          )
        }
        empty={
          <MessageView icon={IndianRupee} title={text.emptyTitle} message={text.emptyMessage} />
        }
        placeholderLeadingSize={40}
      />
    </Screen>
  );
}
