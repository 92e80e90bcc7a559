import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { SPACING, type ColorName } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/useTheme';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Text or badges at the end, part of the pressable area. */
  trailing?: ReactNode;
  /** A control at the end, outside the pressable area so that a screen reader can reach it. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A pressable row with nothing at its end shows a chevron. With large text, the end wraps. */
export function ListRow({ trailing, action, onPress, ...props }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md">
      {props.leading}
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
        {isLargeText && <Column align="flex-start">{trailing}</Column>}
      </Column>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {onPress && !trailing && !action && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Row>
  );
  const contentStyle = [styles.content, !isLargeText && styles.fill, Boolean(action) && styles.beforeAction];
  return (
    <View style={!isLargeText && styles.row}>
      {onPress ? (
        <PressableSurface onPress={() => onPress()} style={contentStyle}>
          {content}
        </PressableSurface>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // An action that would leave the text less than this basis wraps below it.
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  content: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
  },
  beforeAction: { paddingEnd: SPACING.sm },
  text: { gap: 1 },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '45%' },
  action: {
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingEnd: SPACING.md + 2,
  },
});
