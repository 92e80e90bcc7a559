import { Icon, type IconComponent } from '@/ui/components/Icon';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { FLOATING_SHADOW, RADIUS, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `outlined` is a bordered circle; `floating` sits over a map or the camera. */
  variant?: 'plain' | 'outlined' | 'floating';
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, variant, isDisabled, ...iconProps }: IconButtonProps) {
  const { colors, isDark } = useTheme();
  const backgroundColor = colors.surface;
  return (
    <PressableSurface
      onPress={() => onPress()}
      aria-label={label}
      disabled={isDisabled}
      style={[
        { alignItems: 'center', borderRadius: RADIUS.pill, opacity: isDisabled ? 0.4 : 1 },
        variant === 'outlined' && { backgroundColor, borderWidth: 1, borderColor: colors.border },
        variant === 'floating' && {
          backgroundColor,
          boxShadow: FLOATING_SHADOW,
          borderWidth: isDark ? 1 : 0,
          borderColor: colors.borderStrong,
        },
      ]}
    >
      <Icon {...iconProps} />
    </PressableSurface>
  );
}
