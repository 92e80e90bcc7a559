import { useState } from 'react';

import { useExportStatements, type StatementExport } from '@/hooks/admin/useAdminStatements';
import { payoutText as text } from '@/i18n/admin/payouts';
import { FormSheet } from '@/ui/admin/shared/FormSheet';
import { ChipGroup } from '@/ui/forms/ChipGroup';

const STATUS_OPTIONS = [
  { value: 'unpaid', label: text.statuses.unpaid },
  { value: 'paid', label: text.statuses.paid },
] as const;

const PERIOD_OPTIONS = [
  { value: null, label: text.periods.all },
  { value: 1, label: text.periods.day },
  { value: 7, label: text.periods.week },
  { value: 31, label: text.periods.month },
];

export function ExportStatementsSheet({ onClose }: { onClose: () => void }) {
  const [status, setStatus] = useState<StatementExport['status']>('unpaid');
  const [dayCount, setDayCount] = useState<number | null>(null);
  const exportStatements = useExportStatements();
  return (
    <FormSheet
      title={text.export}
      submitLabel={text.shareCsv}
      onSubmit={() => exportStatements.mutate({ status, dayCount }, { onSuccess: onClose })}
      onClose={onClose}
      isBusy={exportStatements.isPending}
      error={exportStatements.error}
    >
      <ChipGroup<StatementExport['status']>
        label={text.exportStatus}
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <ChipGroup
        label={text.exportPeriod}
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </FormSheet>
  );
}
