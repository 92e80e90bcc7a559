import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { ALL_DAY, isAllDay, type DailyPeriod } from '@/core/schedule';
import { commonText } from '@/i18n/common';
import { scheduleText as text } from '@/i18n/schedule';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { Sheet } from '@/ui/components/Sheet';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { Typography } from '@/ui/components/Typography';
import { TimeField } from '@/ui/forms/TimeField';
import { useIsLargeText } from '@/ui/theme/useTheme';

export const DEFAULT_PERIOD: DailyPeriod = { opens: '10:00', closes: '22:00' };
const EVENING_PERIOD: DailyPeriod = { opens: '17:00', closes: '22:00' };
const MAX_PERIOD_COUNT = 4;

interface PeriodFieldsProps {
  period: DailyPeriod;
  onChange: (period: DailyPeriod) => void;
  onRemove?: () => void;
}

function PeriodFields({ period, onChange, onRemove }: PeriodFieldsProps) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end" wrap={isLargeText}>
        {(['opens', 'closes'] as const).map((field) => (
          <Column key={field} gap="xs" style={isLargeText ? { width: '100%' } : { flex: 1 }}>
            <GroupLabel>{text[field]}</GroupLabel>
            <TimeField
              label={text[field]}
              value={period[field]}
              onChange={(time) => onChange({ ...period, [field]: time })}
            />
          </Column>
        ))}
        {onRemove && <IconButton icon={Trash} label={text.removePeriod} onPress={onRemove} />}
      </Row>
      {period.closes <= period.opens && (
        <Typography variant="detail" color="textSecondary">
          {text.closesNextDay}
        </Typography>
      )}
    </Column>
  );
}

interface DailyHoursSheetProps {
  weekday: string;
  periods: DailyPeriod[];
  onChange: (periods: DailyPeriod[]) => void;
  onUseEveryDay: () => void;
  onClose: () => void;
}

export function DailyHoursSheet({ weekday, periods, onChange, ...props }: DailyHoursSheetProps) {
  const isOpenAllDay = periods.some(isAllDay);
  const editablePeriods = isOpenAllDay ? [] : periods;
  return (
    <Sheet title={weekday} onClose={props.onClose}>
      <RowCard>
        <SwitchRow
          title={text.allDay}
          value={isOpenAllDay}
          onChange={(isOn) => onChange([isOn ? ALL_DAY : DEFAULT_PERIOD])}
        />
      </RowCard>
      {editablePeriods.map((period, index) => (
        <PeriodFields
          key={index}
          period={period}
          onChange={(changed) =>
            onChange(periods.map((other) => (other === period ? changed : other)))
          }
          onRemove={
            periods.length > 1
              ? () => onChange(periods.filter((other) => other !== period))
              : undefined
          }
        />
      ))}
      {!isOpenAllDay && periods.length < MAX_PERIOD_COUNT && (
        <Button
          label={text.addPeriod}
          variant="text"
          icon={Plus}
          onPress={() => onChange([...periods, EVENING_PERIOD])}
        />
      )}
      <Button label={text.useEveryDay} variant="secondary" onPress={props.onUseEveryDay} />
      <Button label={commonText.done} onPress={props.onClose} />
    </Sheet>
  );
}
