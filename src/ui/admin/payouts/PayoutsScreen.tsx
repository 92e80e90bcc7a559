import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { StatementStatus, StatementView } from '@/api/schema';
import { createIndiaTimestamp } from '@/core/calendar';
import { formatRupees } from '@/core/money';
import { useAdminOverview } from '@/hooks/admin/useAdminOverview';
import { useAdminStatements, useRecordStatementPayout } from '@/hooks/admin/useAdminStatements';
import { flattenPages } from '@/hooks/pagination';
import { lateTopUpText, payoutText as text } from '@/i18n/admin/payouts';
import { formatDay, joinDetails } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { ExportStatementsSheet } from '@/ui/admin/payouts/ExportStatementsSheet';
import { BankTransferSheet } from '@/ui/admin/shared/BankTransferSheet';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { AmountCard } from '@/ui/components/AmountCard';
import { PageTitle } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';

const STATUS_OPTIONS = (['unpaid', 'paid', 'open'] as const).map((value) => ({
  value,
  label: text.statuses[value],
}));

function formatStatementDay({ day }: StatementView): string {
  return formatDay(createIndiaTimestamp(day));
}

function PayoutSheet({ statement, onClose }: { statement: StatementView; onClose: () => void }) {
  const { showToast } = usePrompts();
  const recordPayout = useRecordStatementPayout(statement.id);

  function finishPayout(): void {
    showToast(text.payoutRecorded);
    onClose();
  }

  return (
    <BankTransferSheet
      title={text.recordPayout}
      payee={{ title: statement.storeName, subtitle: formatStatementDay(statement) }}
      amountPaise={statement.totalPaise}
      mutation={recordPayout}
      onSubmit={(transfer) => recordPayout.mutate(transfer, { onSuccess: finishPayout })}
      onClose={onClose}
    />
  );
}

export function PayoutsScreen() {
  const [status, setStatus] = useState<StatementStatus>('unpaid');
  const [selectedStatement, setSelectedStatement] = useState<StatementView | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const statementsQuery = useAdminStatements(status);
  // Every page has the same totals. One fixed query keeps them visible while another status loads.
  const totals = useAdminStatements('unpaid').data?.pages[0];
  const lateTopUpCount = useAdminOverview().data?.lateTopUpCount ?? 0;

  const exportButton = (
    <IconButton
      icon={Share}
      variant="outlined"
      label={text.export}
      onPress={() => setIsExporting(true)}
    />
  );
  const header = (
    <>
      <PageTitle title={text.title} actions={exportButton} />
      {totals && (
        <AmountCard
          label={text.owed}
          amountPaise={totals.unpaidPaise}
          detail={text.earnedToday(formatRupees(totals.todayPaise))}
        />
      )}
      {lateTopUpCount > 0 && (
        <Notice
          title={lateTopUpText.waiting(lateTopUpCount)}
          onPress={() => router.push('/admin/late-top-ups')}
        />
      )}
      <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </>
  );

  function renderStatement(statement: StatementView) {
    const { bankReference } = statement;
    const isUnpaid = statement.status === 'unpaid';
    return (
      <IconRow
        icon={Landmark}
        title={statement.storeName}
        subtitle={joinDetails(
          text.entryCount(statement.rowCount),
          bankReference && text.reference(bankReference),
        )}
        trailing={
          <>
            <Typography variant="amount">{formatRupees(statement.totalPaise)}</Typography>
            {isUnpaid && (
              <Typography variant="captionStrong" color="primary">
                {text.recordPayout}
              </Typography>
            )}
          </>
        }
        onPress={() =>
          isUnpaid
            ? setSelectedStatement(statement)
            : router.push(`/admin/store/${statement.storeId}`)
        }
      />
    );
  }

  return (
    <Screen isTab>
      <QueryList
        query={statementsQuery}
        header={header}
        getItems={(data) => flattenPages(data)}
        getKey={(statement) => statement.id}
        getGroup={formatStatementDay}
        renderRow={renderStatement}
        placeholderLeadingSize={40}
        empty={<MessageView icon={Landmark} {...text.empty[status]} />}
      />
      {selectedStatement && (
        <PayoutSheet statement={selectedStatement} onClose={() => setSelectedStatement(null)} />
      )}
      {isExporting && <ExportStatementsSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
