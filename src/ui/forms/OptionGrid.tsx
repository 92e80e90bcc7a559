import { View } from 'react-native';

import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface GridOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

interface OptionGridProps<Value> {
  /** Null leaves a cell empty. */
  options: (GridOption<Value> | null)[];
  columnCount: number;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among short labels, such as the days of a month. */
export function OptionGrid<Value>({
  options,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>) {
  const { colors } = useTheme();
  // Rounded down, so that a full row never exceeds 100% and wraps early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <Row wrap role="radiogroup">
      {options.map((option, index) => {
        if (!option) return <View key={index} style={{ width }} />;
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={index}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={{
              width,
              minWidth: 0,
              borderRadius: RADIUS.control,
              backgroundColor: isSelected ? colors.primary : undefined,
              opacity: option.isDisabled ? 0.3 : 1,
            }}
          >
            <Typography
              variant="amountLight"
              align="center"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Typography>
          </PressableSurface>
        );
      })}
    </Row>
  );
}
