import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/ui/theme/tokens';

interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full-size touch target and a pressed state. */
export function PressableSurface({ style, ...props }: PressableSurfaceProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
      ]}
      {...props}
    />
  );
}
