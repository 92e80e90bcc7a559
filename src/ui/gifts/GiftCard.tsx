import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Drink } from '@/core/genres';
import { useDrinkNameVariant } from '@/hooks/useDrinkNameVariant';
import { formatVolume } from '@/i18n/format';
import { giftText } from '@/i18n/gifts';
import { Bottle } from '@/ui/components/Bottle';
import { BOTTLE_SHAPES } from '@/ui/components/bottleShapes';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/useTheme';

/** A longer message takes the card's full width under the bottle. */
const MAX_INLINE_MESSAGE_LENGTH = 64;
const MAX_ARCH_WIDTH = 100;

interface BottleArchProps extends Pick<Drink, 'genre'> {
  name?: string;
  width: number;
}

export function BottleArch({ width, ...bottle }: BottleArchProps) {
  const archStyle = {
    width,
    height: width * 1.8,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    backgroundColor: BOTTLE_SHAPES[bottle.genre].tileColor,
  };
  return (
    <View style={[styles.arch, archStyle]}>
      <Bottle height={width * 1.58} {...bottle} />
    </View>
  );
}

interface GiftCardProps {
  /** The line above the drink's name. */
  overline: string;
  product: Drink;
  message: string;
}

export function GiftCard({ overline, product, message }: GiftCardProps) {
  const isLargeText = useIsLargeText();
  const nameVariant = useDrinkNameVariant(product.name);
  const archWidth = Math.min(MAX_ARCH_WIDTH, useWindowDimensions().width / 4);
  const isMessageInline = message.length <= MAX_INLINE_MESSAGE_LENGTH;
  const messageText = message !== '' && (
    <Typography variant="label" color="onFeature">
      {giftText.quoteMessage(message)}
    </Typography>
  );

  return (
    <GradientSurface gradient="gift" style={styles.card}>
      <Row gap="md">
        <Column gap="md" grow>
          <Column gap="xs">
            <Typography variant="detail" color="onFeatureSecondary">
              {overline}
            </Typography>
            <Typography variant={nameVariant} color="onFeature">
              {product.name}
            </Typography>
            <Typography variant="detail" color="onFeatureSecondary">
              {formatVolume(product.volumeMl)}
            </Typography>
          </Column>
          {isMessageInline && messageText}
        </Column>
        {!isLargeText && <BottleArch genre={product.genre} name={product.name} width={archWidth} />}
      </Row>
      {!isMessageInline && messageText}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg + 2 },
  arch: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
