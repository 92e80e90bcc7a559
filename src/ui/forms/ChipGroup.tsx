import { Chip } from '@/ui/components/Chip';
import { GroupLabel } from '@/ui/components/Headings';
import { Column, Row } from '@/ui/components/Layout';
import { FieldError } from '@/ui/forms/FieldError';
import { SPACING } from '@/ui/theme/tokens';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** A labelled single choice whose options wrap, so that all of them are visible. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipGroupProps<Value>) {
  return (
    <Column>
      <GroupLabel>{label}</GroupLabel>
      <Row wrap style={{ columnGap: SPACING.sm }}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
