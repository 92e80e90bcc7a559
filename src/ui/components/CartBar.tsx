import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { computeTotalPaise, countItems } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { useCart } from '@/hooks/useCart';
import { cartText } from '@/i18n/cart';
import { joinDetails } from '@/i18n/format';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** The cart's size and total as a button, for the footer of a screen. */
export function CartBar() {
  const { colors } = useTheme();
  const [cart] = useCart();
  if (!cart) return null;
  const itemCount = cartText.itemCount(countItems(cart.lines));
  return (
    <PressableSurface
      onPress={() => router.navigate('/cart')}
      style={{ backgroundColor: colors.primary, borderRadius: RADIUS.control, minHeight: 52 }}
    >
      <Row gap="sm" padding="md" justify="space-between" wrap>
        <Typography variant="amount" color="onPrimary">
          {joinDetails(itemCount, formatRupees(computeTotalPaise(cart.lines)))}
        </Typography>
        <Row gap="xs">
          <Typography variant="label" color="onPrimary">
            {cartText.viewCart}
          </Typography>
          <Icon icon={ChevronRight} size={18} color="onPrimary" />
        </Row>
      </Row>
    </PressableSurface>
  );
}
