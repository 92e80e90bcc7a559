import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { createIndiaTimestamp, getIndiaDate, getIndiaTime } from '@/core/calendar';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/i18n/format';
import { scheduleText as text } from '@/i18n/schedule';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { CalendarSheet } from '@/ui/forms/CalendarSheet';
import { FieldError } from '@/ui/forms/FieldError';
import { PickerButton } from '@/ui/forms/PickerButton';
import { TimeField } from '@/ui/forms/TimeField';

interface DateTimeFieldProps {
  label: string;
  /** An ISO 8601 timestamp. */
  value: string;
  onChange: (timestamp: string) => void;
  /** How many days after today can be chosen. */
  maxDayCount?: number;
  error?: string;
}

/** A day from today onwards and a time, both in India. */
export function DateTimeField({
  label,
  value,
  onChange,
  maxDayCount = 366,
  error,
}: DateTimeFieldProps) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const now = useNow();
  const date = getIndiaDate(value);
  const time = getIndiaTime(value).format('HH:mm');
  return (
    <Column gap="xs">
      <Typography variant="detailStrong" color="textSecondary" aria-hidden>
        {label}
      </Typography>
      <Row gap="sm" wrap>
        <PickerButton
          label={text.dayOf(label)}
          value={formatDay(value, now)}
          icon={Calendar}
          onPress={() => setIsCalendarOpen(true)}
        />
        <TimeField
          label={text.timeOf(label)}
          value={time}
          onChange={(newTime) => onChange(createIndiaTimestamp(date, newTime))}
        />
      </Row>
      <FieldError message={error} />
      {isCalendarOpen && (
        <CalendarSheet
          value={date}
          minDate={getIndiaDate(now)}
          maxDate={getIndiaTime(now).add(maxDayCount, 'day').format('YYYY-MM-DD')}
          onSelect={(newDate) => {
            onChange(createIndiaTimestamp(newDate, time));
            setIsCalendarOpen(false);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}
