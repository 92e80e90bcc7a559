import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';

import type { StoreOffer } from '@/api/schema';
import { computeTotalPaise, countItems, type Cart } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { useCart } from '@/hooks/useCart';
import { useComparison, useLargestSaving } from '@/hooks/useComparison';
import { cartText, compareText } from '@/i18n/cart';
import { formatDistance, joinDetails } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { playHaptic } from '@/services/haptics';
import { EmptyCart } from '@/ui/cart/EmptyCart';
import { OfferRow } from '@/ui/cart/OfferRow';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

function returnToCart(): void {
  router.dismissTo('/cart');
}

function getOfferGroup({ missingProductIds }: StoreOffer): string {
  return missingProductIds.length > 0 ? compareText.incompleteGroup : compareText.completeGroup;
}

function CurrentCartCard({ cart, distanceMeters }: { cart: Cart; distanceMeters?: number | null }) {
  const distance = typeof distanceMeters === 'number' && formatDistance(distanceMeters);
  const total = formatRupees(computeTotalPaise(cart.lines));
  return (
    <RowCard>
      <ListRow
        title={cart.store.name}
        subtitle={joinDetails(
          compareText.currentCart,
          cartText.itemCount(countItems(cart.lines)),
          distance,
        )}
        leading={<IconCircle icon={ShoppingBag} color="onPrimary" background="primary" />}
        trailing={<Typography variant="amount">{total}</Typography>}
      />
    </RowCard>
  );
}

function OfferList({ cart, onMove }: { cart: Cart; onMove: (movedCart: Cart) => void }) {
  const comparison = useComparison(cart);
  const currentOffer = comparison.data?.find((offer) => offer.id === cart.store.id);
  const cheapestOffer = useLargestSaving(cart)?.offer;

  /** The store that the cart screen named comes first; the others keep the server's order. */
  function listOffers(offers: StoreOffer[]): StoreOffer[] {
    const otherOffers = offers.filter(({ id }) => id !== cart.store.id && id !== cheapestOffer?.id);
    return cheapestOffer ? [cheapestOffer, ...otherOffers] : otherOffers;
  }

  return (
    <QueryList
      query={comparison}
      getItems={listOffers}
      getKey={(offer) => offer.id}
      getGroup={(offer) =>
        offer.id === cheapestOffer?.id ? compareText.cheapestGroup : getOfferGroup(offer)
      }
      renderGroupHeading={(group) => <SectionHeading title={group} detail={compareText.hint} />}
      renderRow={(offer) => <OfferRow cart={cart} offer={offer} onMove={onMove} />}
      showsPrices
      header={<CurrentCartCard cart={cart} distanceMeters={currentOffer?.distanceMeters} />}
      empty={
        <MessageView icon={Store} title={compareText.emptyTitle} message={compareText.emptyMessage}>
          <Button label={compareText.backToCart} variant="secondary" onPress={returnToCart} />
        </MessageView>
      }
    />
  );
}

export function CompareScreen() {
  const [cart, setCart] = useCart();
  const { showToast } = usePrompts();

  function moveCart(movedCart: Cart): void {
    void setCart(movedCart);
    playHaptic('selection');
    showToast(compareText.moved(movedCart.store.name));
    returnToCart();
  }

  if (!cart) return <EmptyCart />;
  return (
    <Screen title={compareText.title}>
      <OfferList cart={cart} onMove={moveCart} />
    </Screen>
  );
}
