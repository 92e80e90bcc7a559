import { useState } from 'react';
import { z } from 'zod';

import {
  getDailyPeriods,
  replaceDailyPeriods,
  WEEKDAYS,
  type DailyPeriod,
  type WeeklyPeriod,
} from '@/core/schedule';
import { formatDailyPeriods, formatWeekday, scheduleText as text } from '@/i18n/schedule';
import { RowCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Toggle } from '@/ui/components/SwitchRow';
import { DailyHoursSheet, DEFAULT_PERIOD } from '@/ui/forms/DailyHoursSheet';
import { FieldError } from '@/ui/forms/FieldError';

export const weeklyHoursSchema = z
  .array(z.object({ day: z.number(), opens: z.string(), closes: z.string() }))
  .min(1, text.noOpenDay);

interface WeeklyHoursFieldProps {
  value: WeeklyPeriod[];
  onChange: (hours: WeeklyPeriod[]) => void;
  error?: string;
}

/** A row for each weekday, which opens that day's times. Pairs with `weeklyHoursSchema`. */
export function WeeklyHoursField({ value, onChange, error }: WeeklyHoursFieldProps) {
  const [editedDay, setEditedDay] = useState<number | null>(null);
  const setPeriods = (days: number[], periods: DailyPeriod[]) =>
    onChange(replaceDailyPeriods(value, days, periods));

  function renderDay(day: number) {
    const periods = getDailyPeriods(value, day);
    const isOpen = periods.length > 0;
    return (
      <ListRow
        key={day}
        title={formatWeekday(day)}
        subtitle={formatDailyPeriods(periods)}
        onPress={isOpen ? () => setEditedDay(day) : undefined}
        action={
          <Toggle
            label={text.isOpenOn(formatWeekday(day))}
            value={isOpen}
            onChange={(isOn) => setPeriods([day], isOn ? [DEFAULT_PERIOD] : [])}
          />
        }
      />
    );
  }

  return (
    <Column gap="xs">
      <FieldError message={error} />
      <RowCard>{WEEKDAYS.map(renderDay)}</RowCard>
      {editedDay !== null && (
        <DailyHoursSheet
          weekday={formatWeekday(editedDay)}
          periods={getDailyPeriods(value, editedDay)}
          onChange={(periods) => setPeriods([editedDay], periods)}
          onUseEveryDay={() => {
            setPeriods(WEEKDAYS, getDailyPeriods(value, editedDay));
            setEditedDay(null);
          }}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Column>
  );
}
