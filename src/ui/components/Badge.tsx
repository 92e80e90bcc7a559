import { View } from 'react-native';

import { TONES, type Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        backgroundColor: colors[TONES[tone].background],
        borderRadius: RADIUS.pill,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 3,
      }}
    >
      <Typography variant="tab" color={TONES[tone].foreground}>
        {label}
      </Typography>
    </View>
  );
}
