import { z } from 'zod';

import { GENRES } from '@/core/genres';

export const MAX_LINE_QUANTITY = 12;
export const MAX_LINE_COUNT = 20;

const cartLineSchema = z.object({
  productId: z.string(),
  name: z.string(),
  genre: z.enum(GENRES),
  volumeMl: z.number(),
  /** The price that the customer saw. */
  pricePaise: z.number(),
  qty: z.number().int().min(1).max(MAX_LINE_QUANTITY),
});

export const cartSchema = z.object({
  store: z.object({ id: z.string(), name: z.string(), areaId: z.string() }),
  lines: z.array(cartLineSchema).min(1),
});

export type Cart = z.infer<typeof cartSchema>;
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartStore = Cart['store'];
export type CartProduct = Omit<CartLine, 'qty'>;

/** Null without lines. */
export function createCart(store: CartStore, lines: readonly CartLine[]): Cart | null {
  // Parsing drops the extra fields of the API objects that callers pass.
  return lines.length > 0 ? cartSchema.parse({ store, lines }) : null;
}

export function getQuantity(cart: Cart | null, storeId: string, productId: string): number {
  if (cart?.store.id !== storeId) return 0;
  return cart.lines.find((line) => line.productId === productId)?.qty ?? 0;
}

/** A quantity of 0 removes the line. A product from another store starts a new cart. */
export function setQuantity(
  cart: Cart | null,
  store: CartStore,
  product: CartProduct,
  quantity: number,
): Cart | null {
  const currentLines = cart?.store.id === store.id ? cart.lines : [];
  const newLine = { ...product, qty: Math.min(quantity, MAX_LINE_QUANTITY) };
  const isInCart = currentLines.some((line) => line.productId === product.productId);
  const lines = (isInCart ? currentLines : [...currentLines, newLine])
    .map((line) => (line.productId === product.productId ? newLine : line))
    .filter((line) => line.qty > 0);
  return createCart(store, lines);
}

export function computeTotalPaise(lines: readonly { qty: number; pricePaise: number }[]): number {
  return lines.reduce((total, line) => total + line.qty * line.pricePaise, 0);
}

export function countItems(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

/** A line as the customer saw it, with its price now; null if it is no longer in stock. */
export interface LineChange {
  line: CartLine;
  newPricePaise: number | null;
}

export interface RepricedLines {
  /** The lines that are still in stock, at their new prices. */
  lines: CartLine[];
  changes: LineChange[];
}

function repriceLines(
  lines: readonly CartLine[],
  getPricePaise: (line: CartLine) => number | null,
): RepricedLines {
  const pricedLines = lines.map((line) => ({ line, newPricePaise: getPricePaise(line) }));
  return {
    lines: pricedLines.flatMap(({ line, newPricePaise }) =>
      newPricePaise === null ? [] : [{ ...line, pricePaise: newPricePaise }],
    ),
    changes: pricedLines.filter(({ line, newPricePaise }) => newPricePaise !== line.pricePaise),
  };
}

/** Applies the `changedLines` of a refused checkout. A line that is not listed stays as it is. */
export function applyChangedLines(
  lines: readonly CartLine[],
  changedLines: readonly { productId: string; pricePaise: number | null; inStock: boolean }[],
): RepricedLines {
  return repriceLines(lines, (line) => {
    const changedLine = changedLines.find(({ productId }) => productId === line.productId);
    if (!changedLine) return line.pricePaise;
    return changedLine.inStock ? changedLine.pricePaise : null;
  });
}

export interface OfferPrices {
  lines: readonly { productId: string; pricePaise: number }[];
}

/** Prices `lines` at the store of `offer`. A line that the offer does not list is out of stock. */
export function applyOffer(lines: readonly CartLine[], offer: OfferPrices): RepricedLines {
  return repriceLines(
    lines,
    (line) => offer.lines.find(({ productId }) => productId === line.productId)?.pricePaise ?? null,
  );
}

interface Saving<Offer> {
  offer: Offer;
  savingPaise: number;
}

/** The offer with every line at the lowest total, if that is below the cart's. The first wins a tie. */
export function findLargestSaving<Offer extends OfferPrices & { id: string }>(
  cart: Cart,
  offers: readonly Offer[],
): Saving<Offer> | null {
  let largest: Saving<Offer> | null = null;
  for (const offer of offers) {
    const { lines } = applyOffer(cart.lines, offer);
    if (offer.id === cart.store.id || lines.length < cart.lines.length) continue;
    const savingPaise = computeTotalPaise(cart.lines) - computeTotalPaise(lines);
    if (savingPaise > (largest?.savingPaise ?? 0)) largest = { offer, savingPaise };
  }
  return largest;
}
