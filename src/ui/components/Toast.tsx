import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/ui/components/Typography';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 96;

export function Toast({ message }: { message: string }) {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
        <Typography variant="detail" color="background">
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
