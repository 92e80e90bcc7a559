import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { SPACING, type ColorName } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/useTheme';

const HORIZONTAL_PADDING = SPACING.md + 2;
// An action that would leave the content less than these widths wraps below it.
const MIN_WIDTH_WITH_LEADING = 158;
const MIN_WIDTH_WITHOUT_LEADING = 125;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** A decorative icon or picture. With large text it is omitted, so that words fit unbroken. */
  leading?: ReactNode;
  /** Text or badges at the end, part of the pressable area. With large text they move below. */
  trailing?: ReactNode;
  /** An icon that replaces the chevron and stays at the end at every text size. */
  accessory?: ReactNode;
  /** A control at the end, outside the pressable area so that a screen reader can reach it. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A pressable row with nothing at its end shows a chevron. */
export function ListRow({ trailing, accessory, action, onPress, ...props }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const leading = isLargeText ? null : props.leading;
  const hasChevron = onPress && !trailing && !accessory && !action;
  const content = (
    <Row gap="md">
      {leading}
      <Column grow style={styles.text}>
        <Typography variant="label" color={props.titleColor}>
          {props.title}
        </Typography>
        {props.subtitle ? (
          <Typography variant="detail" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
            {props.subtitle}
          </Typography>
        ) : null}
        {props.children}
        {isLargeText && trailing ? <Column align="flex-start">{trailing}</Column> : null}
      </Column>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Row>
  );
  const flexBasis = (leading ? MIN_WIDTH_WITH_LEADING : MIN_WIDTH_WITHOUT_LEADING) * fontScale;
  const contentStyle = action ? [styles.contentBesideAction, { flexBasis }] : styles.content;
  return (
    <View style={action ? [styles.actionRow, Boolean(leading) && styles.endAligned] : null}>
      {onPress ? (
        <PressableSurface onPress={() => onPress()} style={contentStyle}>
          {content}
        </PressableSurface>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? (
        <View style={isLargeText ? styles.largeTextAction : styles.action}>{action}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  text: { gap: 1 },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '45%' },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  endAligned: { justifyContent: 'flex-end' },
  contentBesideAction: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  action: { alignItems: 'flex-end', gap: SPACING.xs },
  largeTextAction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    maxWidth: '100%',
  },
});
