import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface Appearance {
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { text: 'onPrimary', background: 'primary' },
  secondary: { text: 'primary', background: 'surface', border: 'borderStrong' },
  text: { text: 'primary' },
  destructive: { text: 'error' },
  destructiveOutlined: { text: 'error', border: 'error' },
  /** The main and the second action on a gradient or over the camera. */
  featurePrimary: { text: 'onAccent', background: 'onFeature' },
  featureSecondary: { text: 'onFeature', background: 'featureControl' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  /** For a button inside a row or card. */
  isCompact?: boolean;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows the reason above it. */
  disabledReason?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', disabledReason, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const isDisabled = props.isDisabled || disabledReason !== undefined;
  // A disabled text button turns grey and stays opaque, because its label can be a countdown.
  const isMuted = isDisabled && variant === 'text';
  const appearance: Appearance = isMuted ? { text: 'textSecondary' } : APPEARANCES[variant];
  return (
    <Column gap="sm" style={style}>
      {disabledReason !== undefined && (
        <Typography variant="detail" color="textSecondary" align="center" aria-live="polite">
          {disabledReason}
        </Typography>
      )}
      <PressableSurface
        onPress={() => props.onPress()}
        disabled={isDisabled || props.isBusy}
        aria-busy={props.isBusy}
        aria-label={props.accessibilityLabel ?? props.label}
        style={[
          styles.button,
          props.isCompact ? styles.compact : styles.regular,
          appearance.background && { backgroundColor: colors[appearance.background] },
          appearance.border && { borderWidth: 1, borderColor: colors[appearance.border] },
          isDisabled && !isMuted && styles.disabled,
        ]}
      >
        {props.isBusy && <ActivityIndicator color={colors[appearance.text]} />}
        {props.icon && !props.isBusy && (
          <Icon icon={props.icon} size={19} color={appearance.text} />
        )}
        <Typography
          variant={props.isCompact ? 'detailStrong' : 'label'}
          color={appearance.text}
          align="center"
        >
          {props.label}
        </Typography>
      </PressableSurface>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  regular: { minHeight: 52 },
  compact: { minWidth: 64 },
  disabled: { opacity: 0.4 },
});
