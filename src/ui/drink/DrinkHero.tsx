import { StyleSheet } from 'react-native';

import type { ProductAvailability } from '@/api/schema';
import { computePricePer100MlPaise } from '@/core/catalogue';
import { useDrinkNameVariant } from '@/hooks/useDrinkNameVariant';
import { drinkText } from '@/i18n/browse';
import { commonText } from '@/i18n/common';
import { formatVolume } from '@/i18n/format';
import { Bottle, useGenreColor } from '@/ui/components/Bottle';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useIsLargeText, useTheme } from '@/ui/theme/useTheme';

const BOTTLE_HEIGHT = 156;

interface DrinkHeroProps {
  product: ProductAvailability;
  sizes: ProductAvailability[];
  onSelectSize: (productId: string) => void;
}

export function DrinkHero({ product, sizes, onSelectSize }: DrinkHeroProps) {
  const { lowestPricePaise, highestPricePaise, storeCount } = product;
  const isLargeText = useIsLargeText();
  const nameVariant = useDrinkNameVariant(product.name);
  return (
    <Column gap="md" style={[styles.hero, { backgroundColor: useGenreColor(product.genre) }]}>
      <Row gap="md" align="flex-end">
        <Column grow gap="xs">
          <Typography variant="detailStrong" color="textSecondary">
            {commonText.genres[product.genre]}
          </Typography>
          <Typography variant={nameVariant}>{product.name}</Typography>
          {lowestPricePaise !== null && highestPricePaise !== null && (
            <Typography variant="detail" color="textSecondary">
              {drinkText.priceRange(lowestPricePaise, highestPricePaise, storeCount)}
            </Typography>
          )}
        </Column>
        {!isLargeText && (
          <Column style={styles.bottle}>
            <Bottle genre={product.genre} name={product.name} height={BOTTLE_HEIGHT} />
          </Column>
        )}
      </Row>
      <Row role="radiogroup" gap="sm" wrap>
        {sizes.map((size) => (
          <SizeOption
            key={size.productId}
            size={size}
            isSelected={size.productId === product.productId}
            onPress={() => onSelectSize(size.productId)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface SizeOptionProps {
  size: ProductAvailability;
  isSelected: boolean;
  onPress: () => void;
}

function SizeOption({ size, isSelected, onPress }: SizeOptionProps) {
  const { colors } = useTheme();
  const { lowestPricePaise, volumeMl } = size;
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.size,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.borderStrong,
        },
      ]}
    >
      <Typography variant="detailStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {formatVolume(volumeMl)}
      </Typography>
      <Typography variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {lowestPricePaise === null
          ? drinkText.outOfStock
          : drinkText.unitPrice(computePricePer100MlPaise(lowestPricePaise, volumeMl))}
      </Typography>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  bottle: { marginEnd: SPACING.sm },
  size: {
    flexGrow: 1,
    maxWidth: '50%',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
