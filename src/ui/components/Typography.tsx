import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/ui/theme/tokens';
import { TYPOGRAPHY, type TypographyVariant } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

const HEADING_VARIANTS: TypographyVariant[] = ['display', 'title', 'heading'];

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
