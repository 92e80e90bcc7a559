import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface MapPinProps {
  label: string;
  /** A count or a price. Without it the pin shows a store. */
  text?: string;
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function MapPin({ label, text, isHighlighted, onPress }: MapPinProps) {
  const { colors, isDark } = useTheme();
  const color = isHighlighted ? 'onPrimary' : 'textPrimary';
  const pin = (
    <View
      style={[
        styles.pin,
        {
          backgroundColor: isHighlighted ? colors.primary : colors.surface,
          borderColor: isDark ? colors.borderStrong : colors.surface,
        },
      ]}
    >
      {text ? (
        <Typography variant="amount" color={color} allowFontScaling={false} style={styles.text}>
          {text}
        </Typography>
      ) : (
        <Icon icon={Store} size={17} color={color} />
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label}>
        {pin}
      </View>
    );
  }
  return (
    <PressableSurface aria-label={label} onPress={() => onPress()} style={styles.target}>
      {pin}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  pin: {
    minWidth: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    boxShadow: FLOATING_SHADOW,
  },
  text: { fontSize: 14, paddingHorizontal: SPACING.sm },
});
