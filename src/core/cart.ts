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
  // Parsing drops the extra fields of the API objects that callers pass.
  return lines.length > 0 ? cartSchema.parse({ store, lines }) : null;
}

export function computeTotalPaise(lines: readonly { qty: number; pricePaise: number }[]): number {
  return lines.reduce((total, line) => total + line.qty * line.pricePaise, 0);
}

export function countItems(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}
