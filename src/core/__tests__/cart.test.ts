import {
  applyChangedLines,
  applyOffer,
  cartSchema,
  computeTotalPaise,
  countItems,
  createCart,
  findLargestSaving,
  getQuantity,
  setQuantity,
} from '@/core/cart';

import { BEER, RUM, STORE } from '../../../dev/fake-server/fixtures';

const OTHER_STORE = { id: 'other', name: 'Kodambakkam Liquors', areaId: STORE.areaId };
const RUM_LINE = { ...RUM, qty: 1 };
const BEER_LINE = { ...BEER, qty: 4 };
const CART = cartSchema.parse({ store: STORE, lines: [RUM_LINE, BEER_LINE] });

function createOffer(id: string, rumPaise: number, beerPaise: number) {
  const lines = [
    { ...RUM, pricePaise: rumPaise },
    { ...BEER, pricePaise: beerPaise },
  ];
  return { id, lines };
}

describe('createCart', () => {
  it('keeps only the fields of the store that the cart needs', () => {
    const { id, name, areaId } = STORE;
    expect(createCart(STORE, [RUM_LINE])?.store).toEqual({ id, name, areaId });
  });

  it('returns null without lines', () => {
    expect(createCart(STORE, [])).toBeNull();
  });
});

describe('setQuantity', () => {
  it('starts a cart with the first product', () => {
    expect(setQuantity(null, STORE, RUM, 1)?.lines).toEqual([RUM_LINE]);
  });

  it('keeps the order of the lines when a quantity changes', () => {
    expect(setQuantity(CART, STORE, RUM, 2)?.lines).toEqual([{ ...RUM, qty: 2 }, BEER_LINE]);
  });

  it('limits a line to 12', () => {
    expect(setQuantity(null, STORE, RUM, 13)?.lines[0]?.qty).toBe(12);
  });

  it('removes a line at 0', () => {
    expect(setQuantity(CART, STORE, RUM, 0)?.lines).toEqual([BEER_LINE]);
  });

  it('returns null when the last line is removed', () => {
    expect(setQuantity(createCart(STORE, [RUM_LINE]), STORE, RUM, 0)).toBeNull();
  });

  it('starts a new cart for a product of another store', () => {
    expect(setQuantity(CART, OTHER_STORE, RUM, 1)).toEqual({
      store: OTHER_STORE,
      lines: [RUM_LINE],
    });
  });
});

describe('getQuantity', () => {
  it('returns the quantity of a line', () => {
    expect(getQuantity(CART, STORE.id, BEER.productId)).toBe(4);
  });

  it('returns 0 for the same product at another store', () => {
    expect(getQuantity(CART, OTHER_STORE.id, BEER.productId)).toBe(0);
  });
});

describe('totals', () => {
  it('sums quantity times price', () => {
    expect(computeTotalPaise(CART.lines)).toBe(148_000);
  });

  it('counts items, not lines', () => {
    expect(countItems(CART.lines)).toBe(5);
  });
});

describe('applyChangedLines', () => {
  it('reprices only the listed line', () => {
    const changedLine = { productId: RUM.productId, pricePaise: 90_000, inStock: true };
    expect(applyChangedLines(CART.lines, [changedLine])).toEqual({
      lines: [{ ...RUM_LINE, pricePaise: 90_000 }, BEER_LINE],
      changes: [{ line: RUM_LINE, newPricePaise: 90_000 }],
    });
  });

  it('removes a line that is out of stock, although it has a price', () => {
    const changedLine = { productId: RUM.productId, pricePaise: RUM.pricePaise, inStock: false };
    expect(applyChangedLines(CART.lines, [changedLine])).toEqual({
      lines: [BEER_LINE],
      changes: [{ line: RUM_LINE, newPricePaise: null }],
    });
  });

  it('reports no change for a price that the cart already has', () => {
    expect(applyChangedLines(CART.lines, [{ ...RUM, inStock: true }]).changes).toEqual([]);
  });
});

describe('applyOffer', () => {
  it('multiplies the prices of the offer by the quantities of the cart', () => {
    const { lines } = applyOffer(CART.lines, createOffer('other', 80_000, 15_000));
    expect(computeTotalPaise(lines)).toBe(140_000);
  });

  it('reports a line that the offer lacks as out of stock', () => {
    expect(applyOffer(CART.lines, { lines: [RUM] }).changes).toEqual([
      { line: BEER_LINE, newPricePaise: null },
    ]);
  });
});

describe('findLargestSaving', () => {
  it('picks the lowest total', () => {
    const offers = [createOffer('near', 83_000, 16_000), createOffer('far', 82_000, 15_000)];
    expect(findLargestSaving(CART, offers)).toEqual({ offer: offers[1], savingPaise: 6_000 });
  });

  it('picks the first of two equal totals', () => {
    const offers = [createOffer('near', 83_000, 16_000), createOffer('far', 83_000, 16_000)];
    expect(findLargestSaving(CART, offers)?.offer.id).toBe('near');
  });

  it('ignores an offer that lacks a line', () => {
    expect(findLargestSaving(CART, [{ id: 'other', lines: [RUM] }])).toBeNull();
  });

  it('ignores an offer at the same total', () => {
    expect(findLargestSaving(CART, [createOffer('other', 84_000, 16_000)])).toBeNull();
  });

  it('ignores the store of the cart', () => {
    expect(findLargestSaving(CART, [createOffer(STORE.id, 80_000, 16_000)])).toBeNull();
  });
});
