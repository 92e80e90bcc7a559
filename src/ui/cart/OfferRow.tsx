import type { StoreOffer } from '@/api/schema';
import { applyOffer, computeTotalPaise, createCart, type Cart } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { compareText } from '@/i18n/cart';
import { formatDistance } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { describeDrink } from '@/ui/cart/describeDrink';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { Typography } from '@/ui/components/Typography';

function DifferenceBadge({ differencePaise }: { differencePaise: number }) {
  const amount = formatRupees(Math.abs(differencePaise));
  if (differencePaise < 0) return <Badge tone="success" label={compareText.cheaper(amount)} />;
  return (
    <Badge
      label={differencePaise > 0 ? compareText.moreExpensive(amount) : compareText.samePrice}
    />
  );
}

interface OfferRowProps {
  cart: Cart;
  offer: StoreOffer;
  onMove: (movedCart: Cart) => void;
}

/** What `cart` costs at another store. A press moves it, after a question if a line is lost. */
export function OfferRow({ cart, offer, onMove }: OfferRowProps) {
  const { confirmAction } = usePrompts();
  const { lines, changes } = applyOffer(cart.lines, offer);
  const totalPaise = computeTotalPaise(lines);
  const missingDrinks = changes
    .filter(({ newPricePaise }) => newPricePaise === null)
    .map(({ line }) => describeDrink(line))
    .join(', ');

  async function moveCart(): Promise<void> {
    const request = compareText.confirmRemoval(offer.name, missingDrinks);
    if (missingDrinks && !(await confirmAction(request))) return;
    const movedCart = createCart(offer, lines);
    if (movedCart) onMove(movedCart);
  }

  const trailing = (
    <>
      <Typography variant="amount">{formatRupees(totalPaise)}</Typography>
      {!missingDrinks && (
        <DifferenceBadge differencePaise={totalPaise - computeTotalPaise(cart.lines)} />
      )}
    </>
  );

  return (
    <ListRow title={offer.name} subtitle={offer.address} trailing={trailing} onPress={moveCart}>
      <OpenStatusText
        intervals={offer.openIntervals}
        detail={offer.distanceMeters !== null && formatDistance(offer.distanceMeters)}
      />
      {missingDrinks ? (
        <Typography variant="detail" color="warning">
          {compareText.missing(missingDrinks)}
        </Typography>
      ) : null}
    </ListRow>
  );
}
