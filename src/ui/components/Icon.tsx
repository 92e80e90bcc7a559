import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** Import icons singly, as `lucide-react-native/icons/store`; the barrel file adds 2 MB. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'textPrimary', isFilled }: IconProps) {
  const { colors } = useTheme();
  const fill = isFilled ? colors[color] : 'none';
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={fill} strokeWidth={1.9} />
    </View>
  );
}

interface IconCircleProps extends Omit<IconProps, 'isFilled'> {
  background?: ColorName;
}

/** `size` is the diameter of the circle. */
export function IconCircle({ size = 40, background = 'surfaceMuted', ...props }: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={size * 0.48} {...props} />
    </View>
  );
}
