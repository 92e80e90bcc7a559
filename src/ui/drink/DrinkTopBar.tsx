import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProductAvailability } from '@/api/schema';
import { useSavedProducts } from '@/hooks/useSaved';
import { drinkText } from '@/i18n/browse';
import { useGenreColor } from '@/ui/components/Bottle';
import { Row } from '@/ui/components/Layout';
import { SaveButton } from '@/ui/components/SaveButton';
import { BackButton } from '@/ui/components/ScreenHeader';
import { GiftButton } from '@/ui/payments/GiftButton';
import { SPACING } from '@/ui/theme/tokens';

export function DrinkTopBar({ product }: { product: ProductAvailability }) {
  const { productId } = product;
  const insets = useSafeAreaInsets();
  const backgroundColor = useGenreColor(product.genre);
  const savedProducts = useSavedProducts().data ?? [];
  return (
    <Row padding="xs" style={{ backgroundColor, paddingTop: insets.top + SPACING.xs }}>
      <Row grow>
        <BackButton />
      </Row>
      <SaveButton
        key={productId}
        kind="products"
        id={productId}
        name={product.name}
        isSaved={savedProducts.some((saved) => saved.productId === productId)}
      />
      {product.storeCount > 0 && <GiftButton label={drinkText.gift} params={{ productId }} />}
    </Row>
  );
}
