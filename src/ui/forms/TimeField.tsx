import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { parseClockTime, serializeClockTime, type ClockTime } from '@/core/schedule';
import { formatTimeOfDay, scheduleText as text } from '@/i18n/schedule';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Sheet } from '@/ui/components/Sheet';
import { OptionGrid } from '@/ui/forms/OptionGrid';
import { PickerButton } from '@/ui/forms/PickerButton';

const HOUR_OPTIONS = [12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((hour) => ({
  value: hour,
  label: String(hour),
  accessibilityLabel: `${text.hour} ${hour}`,
}));

const MINUTE_OPTIONS = [0, 15, 30, 45].map((minute) => ({
  value: minute,
  label: `:${String(minute).padStart(2, '0')}`,
  accessibilityLabel: `${text.minute} ${minute}`,
}));

const MERIDIEM_OPTIONS = [
  { value: 'am', label: text.am },
  { value: 'pm', label: text.pm },
] as const;

interface TimeFieldProps {
  label: string;
  /** HH:mm. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const time = parseClockTime(value);
  const changeTime = (changes: Partial<ClockTime>) =>
    onChange(serializeClockTime({ ...time, ...changes }));
  return (
    <>
      <PickerButton
        label={label}
        value={formatTimeOfDay(value)}
        icon={Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={text.chooseTime} onClose={() => setIsOpen(false)}>
          <SegmentedControl
            options={MERIDIEM_OPTIONS}
            value={time.meridiem}
            onChange={(meridiem) => changeTime({ meridiem })}
          />
          <GroupLabel>{text.hour}</GroupLabel>
          <RowCard>
            <OptionGrid
              options={HOUR_OPTIONS}
              columnCount={4}
              value={time.hour}
              onChange={(hour) => changeTime({ hour })}
            />
          </RowCard>
          <GroupLabel>{text.minute}</GroupLabel>
          <RowCard>
            <OptionGrid
              options={MINUTE_OPTIONS}
              columnCount={4}
              value={time.minute}
              onChange={(minute) => changeTime({ minute })}
            />
          </RowCard>
          <Button label={text.useTime(formatTimeOfDay(value))} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
