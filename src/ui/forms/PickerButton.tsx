import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface PickerButtonProps {
  /** For screen readers, which also read `value`. */
  label: string;
  value: string;
  icon: IconComponent;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({ label, value, icon, onPress }: PickerButtonProps) {
  const { colors } = useTheme();
  return (
    <PressableSurface
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}
    >
      <Row gap="sm">
        <Icon icon={icon} size={18} color="textSecondary" />
        <Typography>{value}</Typography>
      </Row>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
