import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { GRADIENTS, RADIUS, SPACING } from '@/ui/theme/tokens';

interface GradientSurfaceProps extends PropsWithChildren {
  gradient: keyof typeof GRADIENTS;
  style?: StyleProp<ViewStyle>;
}

/** A feature card. Text on it uses the `onFeature` colours. */
export function GradientSurface({ gradient, style, children }: GradientSurfaceProps) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[{ borderRadius: RADIUS.feature, padding: SPACING.lg }, style]}
    >
      {children}
    </LinearGradient>
  );
}
