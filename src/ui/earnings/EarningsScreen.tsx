import { router } from 'expo-router';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ScanLine from 'lucide-react-native/icons/scan-line';

import type { StatementStatus, StatementView } from '@/api/schema';
import { createIndiaTimestamp } from '@/core/calendar';
import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useStoreStatements } from '@/hooks/useStoreStatements';
import { consoleText } from '@/i18n/console';
import { earningsText as text } from '@/i18n/earnings';
import { formatDay } from '@/i18n/format';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { AmountCard } from '@/ui/components/AmountCard';
import { Badge } from '@/ui/components/Badge';
import { RowCard } from '@/ui/components/Card';
import { ConsoleTitle } from '@/ui/components/ConsoleTitle';
import { SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import type { Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';

const STATUS_TONES: Record<StatementStatus, Tone> = {
  open: 'neutral',
  unpaid: 'warning',
  paid: 'success',
};

function StatementRow({ statement }: { statement: StatementView }) {
  const { id, storeId, status } = statement;
  return (
    <ListRow
      title={formatDay(createIndiaTimestamp(statement.day))}
      subtitle={text.rowCount(statement.rowCount)}
      trailing={
        <>
          <Typography variant="amount">{formatRupees(statement.totalPaise)}</Typography>
          <Badge label={text.statuses[status]} tone={STATUS_TONES[status]} />
        </>
      }
      onPress={() => router.push(`/console/${storeId}/statement/${id}`)}
    />
  );
}

export function EarningsScreen() {
  const storeId = useConsoleStoreId();
  const statements = useStoreStatements(storeId);
  const totals = statements.data?.pages[0];
  const header = (
    <>
      <ConsoleTitle title={consoleText.tabs.earnings} />
      {totals && (
        <AmountCard
          label={text.earnedToday}
          amountPaise={totals.todayPaise}
          detail={
            totals.unpaidPaise === 0
              ? text.nothingAwaitingPayout
              : text.awaitingPayout(formatRupees(totals.unpaidPaise))
          }
        />
      )}
      <RowCard>
        <ListRow
          title={text.payments.title}
          subtitle={text.payments.summary}
          leading={<IconCircle icon={ScanLine} />}
          onPress={() => router.push(`/console/${storeId}/payments`)}
        />
      </RowCard>
    </>
  );
  return (
    <Screen isTab>
      <QueryList
        query={statements}
        getItems={flattenPages<StatementView>}
        getKey={({ id }) => id}
        getGroup={() => text.statements}
        renderGroupHeading={(title) => <SectionHeading title={title} />}
        renderRow={(statement) => <StatementRow statement={statement} />}
        header={header}
        empty={
          <MessageView icon={IndianRupee} title={text.emptyTitle} message={text.emptyMessage} />
        }
      />
    </Screen>
  );
}
