import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoreDetail } from '@/api/schema';
import { useSavedStores } from '@/hooks/useSaved';
import { storeText } from '@/i18n/browse';
import { Row } from '@/ui/components/Layout';
import { SaveButton } from '@/ui/components/SaveButton';
import { BackButton } from '@/ui/components/ScreenHeader';
import { Typography } from '@/ui/components/Typography';
import { GiftButton } from '@/ui/payments/GiftButton';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface StoreTopBarProps {
  store: StoreDetail;
  offersGift: boolean;
  /** A bar with the store's name, instead of buttons that float over the map. */
  isSolid: boolean;
}

export function StoreTopBar({ store, offersGift, isSolid }: StoreTopBarProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const savedStores = useSavedStores().data ?? [];
  const variant = isSolid ? undefined : 'floating';
  return (
    <Row
      gap="sm"
      style={[
        styles.bar,
        { paddingTop: insets.top + SPACING.sm },
        isSolid
          ? { backgroundColor: colors.background, borderColor: colors.border }
          : styles.transparent,
      ]}
    >
      <BackButton variant={variant} />
      <Row grow>
        {isSolid && (
          <Typography variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {store.name}
          </Typography>
        )}
      </Row>
      <SaveButton
        kind="stores"
        id={store.id}
        name={store.name}
        isSaved={savedStores.some(({ id }) => id === store.id)}
        variant={variant}
      />
      {offersGift && (
        <GiftButton variant={variant} label={storeText.gift} params={{ storeId: store.id }} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
  },
  transparent: { borderColor: 'transparent', pointerEvents: 'box-none' },
});
