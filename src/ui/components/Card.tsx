import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Column } from '@/ui/components/Layout';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One row's slice of a card, so that a virtualised list looks like a single card. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps) {
  const { colors } = useTheme();
  const topRadius = isFirst ? RADIUS.card : 0;
  const bottomRadius = isLast ? RADIUS.card : 0;
  const segmentStyle: ViewStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return <View style={[segmentStyle, style]}>{children}</View>;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A padded card for free content. */
export function Card({ children }: PropsWithChildren) {
  return (
    <CardSegment isFirst isLast>
      <Column gap="md" padding="lg">
        {children}
      </Column>
    </CardSegment>
  );
}

/** A card of a few rows, with a divider between them. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <CardSegment isFirst isLast>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </CardSegment>
  );
}
