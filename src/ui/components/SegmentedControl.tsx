import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useIsLargeText, useTheme } from '@/ui/theme/useTheme';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const trackColor = isDark ? colors.surface : colors.border;
  const selectedColor = isDark ? colors.border : colors.surface;
  return (
    <Row
      role="tablist"
      align="stretch"
      wrap={isLargeText}
      style={{ backgroundColor: trackColor, borderRadius: RADIUS.card }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              // Equal widths would break a long label mid-word with large text.
              flexBasis: isLargeText ? 'auto' : 0,
              padding: SPACING.xs,
              borderRadius: RADIUS.card,
              borderWidth: 3,
              borderColor: trackColor,
              backgroundColor: isSelected ? selectedColor : trackColor,
            }}
          >
            <Typography
              variant="detailStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Typography>
          </PressableSurface>
        );
      })}
    </Row>
  );
}
