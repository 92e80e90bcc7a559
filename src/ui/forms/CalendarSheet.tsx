import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { addMonths, listMonthCells, WEEKDAYS } from '@/core/schedule';
import { formatLongDate } from '@/i18n/format';
import { formatMonthTitle, formatWeekday, scheduleText as text } from '@/i18n/schedule';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import { OptionGrid } from '@/ui/forms/OptionGrid';

/** All dates are YYYY-MM-DD, and both limits are inclusive. */
interface CalendarSheetProps {
  value: string;
  minDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({ value, minDate, maxDate, onSelect, onClose }: CalendarSheetProps) {
  const [month, setMonth] = useState(value.slice(0, 7));
  const options = listMonthCells(month).map((date) =>
    date === null
      ? null
      : {
          value: date,
          label: String(Number(date.slice(8))),
          accessibilityLabel: formatLongDate(date),
          isDisabled: date < minDate || date > maxDate,
        },
  );
  return (
    <Sheet title={text.chooseDay} onClose={onClose}>
      <Row gap="xs" justify="space-between">
        <IconButton
          icon={ChevronLeft}
          variant="outlined"
          label={text.previousMonth}
          isDisabled={month <= minDate.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Typography variant="heading" align="center" aria-live="polite">
          {formatMonthTitle(month)}
        </Typography>
        <IconButton
          icon={ChevronRight}
          variant="outlined"
          label={text.nextMonth}
          isDisabled={month >= maxDate.slice(0, 7)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAYS.map((day) => (
          <Typography
            key={day}
            variant="caption"
            color="textSecondary"
            align="center"
            style={{ flex: 1 }}
          >
            {formatWeekday(day).slice(0, 2)}
          </Typography>
        ))}
      </Row>
      <OptionGrid
        options={options}
        columnCount={WEEKDAYS.length}
        value={value}
        onChange={onSelect}
      />
    </Sheet>
  );
}
