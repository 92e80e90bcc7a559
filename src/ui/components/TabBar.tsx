import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { tabText } from '@/i18n/navigation';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export type TabBarItem = { label: string; icon: IconComponent; badgeCount?: number } & (
  | { routeName: string }
  /** The filled button that opens a screen above the tabs. */
  | { onAction: () => void }
);

export function TabBar({
  items,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { items: TabBarItem[] }) {
  const { colors } = useTheme();
  const currentRouteName = state.routes[state.index]?.name;

  function renderItem(item: TabBarItem) {
    const isAction = 'onAction' in item;
    const isSelected = !isAction && item.routeName === currentRouteName;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <PressableSurface
        key={item.label}
        role={isAction ? 'button' : 'tab'}
        aria-selected={isAction ? undefined : isSelected}
        aria-label={
          item.badgeCount ? `${item.label}, ${tabText.newCount(item.badgeCount)}` : item.label
        }
        onPress={() => (isAction ? item.onAction() : navigation.navigate(item.routeName))}
        style={[styles.item, isAction && styles.actionItem]}
      >
        {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
        <View style={[styles.icon, isAction && { backgroundColor: colors.primary }]}>
          <Icon icon={item.icon} color={isAction ? 'onPrimary' : color} />
          {item.badgeCount ? (
            <View style={[styles.badge, { backgroundColor: colors.error }]}>
              <Typography variant="tab" color="surface" allowFontScaling={false}>
                {item.badgeCount}
              </Typography>
            </View>
          ) : null}
        </View>
        <Typography variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {item.label}
        </Typography>
      </PressableSurface>
    );
  }

  return (
    <Row
      role="tablist"
      style={{
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderColor: colors.border,
        paddingBottom: insets.bottom,
      }}
    >
      {items.map(renderItem)}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs + 2 },
  actionItem: { flex: 1.25 },
  indicator: { position: 'absolute', top: -1, width: 26, height: 3, borderRadius: 2 },
  icon: {
    width: 54,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  badge: {
    position: 'absolute',
    top: 0,
    start: 30,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
