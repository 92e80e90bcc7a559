import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/ui/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  padding?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, padding, align, justify, grow, wrap, style, ...props }: LayoutProps) {
  const layoutStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
