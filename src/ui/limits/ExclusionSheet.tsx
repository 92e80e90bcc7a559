import { useState } from 'react';

import { DAY_MS } from '@/core/calendar';
import { useNow } from '@/hooks/useNow';
import { useStartExclusion } from '@/hooks/useSpendingLimits';
import { formatDateTime } from '@/i18n/format';
import { limitsText as text } from '@/i18n/limits';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Row } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';

interface ExclusionSheetProps {
  /** The end of the running exclusion; only durations that end later are offered. */
  excludedUntil: string | null;
  onClose: () => void;
}

export function ExclusionSheet({ excludedUntil, onClose }: ExclusionSheetProps) {
  const { confirmAction } = usePrompts();
  const exclusion = useStartExclusion();
  const now = useNow();
  const [selectedDays, setSelectedDays] = useState<number | null>(null);
  const getEndTime = (days: number) => now + days * DAY_MS;
  const durations = text.breakDurations.filter(
    ({ days }) => excludedUntil === null || getEndTime(days) > Date.parse(excludedUntil),
  );

  async function startExclusion(days: number): Promise<void> {
    if (await confirmAction(text.confirmBreak(formatDateTime(getEndTime(days))))) {
      exclusion.mutate(days, { onSuccess: onClose });
    }
  }

  return (
    <Sheet title={text.breakTitle} onClose={onClose} isBusy={exclusion.isPending}>
      <Typography color="textSecondary">{text.breakRule}</Typography>
      <Row gap="sm" wrap style={{ rowGap: 0 }}>
        {durations.map(({ days, label }) => (
          <Chip
            key={days}
            label={label}
            isSelected={days === selectedDays}
            onPress={() => setSelectedDays(days)}
          />
        ))}
      </Row>
      <Typography variant="detail" color="textSecondary" aria-live="polite">
        {selectedDays === null
          ? text.chooseDuration
          : text.breakEnd(formatDateTime(getEndTime(selectedDays)))}
      </Typography>
      <ErrorNotice error={exclusion.error} />
      <Button
        label={excludedUntil ? text.saveBreak : text.startBreak}
        onPress={() => selectedDays !== null && startExclusion(selectedDays)}
        isBusy={exclusion.isPending}
        isDisabled={selectedDays === null}
      />
    </Sheet>
  );
}
