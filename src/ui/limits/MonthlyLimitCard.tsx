import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import type { SpendingLimitsView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useSetSpendingLimit } from '@/hooks/useSpendingLimits';
import { formatDate, formatNearbyTime } from '@/i18n/format';
import { limitsText as text } from '@/i18n/limits';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { SummaryLine } from '@/ui/components/SummaryLine';
import { Typography } from '@/ui/components/Typography';
import { UsageBar } from '@/ui/components/UsageBar';
import { LimitCard, type LimitSectionProps } from '@/ui/limits/LimitCard';
import { MonthlyLimitSheet } from '@/ui/limits/MonthlyLimitSheet';

function MonthlySpending({ limits }: { limits: SpendingLimitsView }) {
  const { monthlyLimitPaise, spentPaise, remainingPaise, resetsAt } = limits;
  return (
    <Column gap="sm">
      <SummaryLine label={text.spent} value={formatRupees(spentPaise)} isEmphasized />
      {monthlyLimitPaise !== null && (
        <>
          <UsageBar
            value={spentPaise}
            maxValue={monthlyLimitPaise}
            color="primary"
            trackColor="border"
          />
          <SummaryLine label={text.currentLimit} value={formatRupees(monthlyLimitPaise)} />
        </>
      )}
      <Typography variant="detail" color="textSecondary">
        {remainingPaise === null
          ? text.noLimit
          : text.remaining(formatRupees(remainingPaise), formatDate(resetsAt))}
      </Typography>
    </Column>
  );
}

function PendingRaise({ limits, disabledReason }: LimitSectionProps) {
  const { monthlyLimitPaise, pendingLimit } = limits;
  const cancellation = useSetSpendingLimit();
  if (!pendingLimit || monthlyLimitPaise === null) return null;
  const pendingPaise = pendingLimit.monthlyLimitPaise;
  return (
    <>
      <Notice
        icon={Clock}
        title={text.pendingTitle(pendingPaise === null ? null : formatRupees(pendingPaise))}
        message={text.pendingMessage(formatNearbyTime(pendingLimit.effectiveAt))}
      />
      <ErrorNotice error={cancellation.error} />
      <Button
        label={text.keepLimit(formatRupees(monthlyLimitPaise))}
        onPress={() => cancellation.mutate(monthlyLimitPaise)}
        isBusy={cancellation.isPending}
        isDisabled={disabledReason !== undefined}
      />
    </>
  );
}

export function MonthlyLimitCard({ limits, disabledReason }: LimitSectionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLimit = limits.monthlyLimitPaise !== null;
  return (
    <LimitCard icon={Gauge} title={text.limitTitle} subtitle={text.limitSubtitle}>
      <MonthlySpending limits={limits} />
      <PendingRaise limits={limits} disabledReason={disabledReason} />
      <Button
        label={hasLimit ? text.changeLimit : text.setLimit}
        variant={hasLimit ? 'secondary' : 'primary'}
        onPress={() => setIsSheetOpen(true)}
        disabledReason={disabledReason}
      />
      {isSheetOpen && (
        <MonthlyLimitSheet
          currentPaise={limits.monthlyLimitPaise}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </LimitCard>
  );
}
