function describeEntry(price: string, isInStock: boolean): string {
  return `It’s now ${price} and ${isInStock ? 'in' : 'out of'} stock.`;
}

export const stockText = {
  searchLabel: 'Search your stock',
  inStock: 'In stock',
  outOfStock: 'Out of stock',
  inStockSwitch: (drink: string) => `${drink} in stock`,
  summary: (inStockCount: number, itemCount: number) =>
    `${inStockCount.toLocaleString('en-IN')} of ${itemCount.toLocaleString('en-IN')} in stock`,
  confirmedAt: (elapsed: string) => `Checked ${elapsed}`,
  neverConfirmed: 'Not checked yet',
  confirmAll: 'All still correct',
  confirmed: 'Customers now see your stock as checked just now.',
  addDrink: 'Add a drink',
  priceList: 'Price list',

  emptyTitle: 'No drinks listed yet',
  emptyMessage: 'Add drinks from the catalogue, or import your price list in one go.',
  noMatchTitle: 'No drinks match',
  noMatchMessage: 'Check the spelling, or add the drink from the catalogue.',
  clearFilters: 'Clear filters',

  editTitle: 'Edit price',
  price: 'Price',
  saved: 'Saved',
  added: (name: string) => `${name} added`,
  addToStock: 'Add to stock',
  saveAnyway: 'Save mine instead',
  staleTitle: 'A colleague changed this first',
  staleMessage: (price: string, isInStock: boolean) =>
    `${describeEntry(price, isInStock)} Your change isn’t saved yet.`,
  staleSwitch: (price: string, isInStock: boolean) =>
    `A colleague changed this first. ${describeEntry(price, isInStock)}`,
  switchFailed: (name: string, cause: string) => `${name} wasn’t changed. ${cause}`,
  confirmPriceChange: (previousPrice: string, price: string) => ({
    title: `Change ${previousPrice} to ${price}?`,
    message: 'That’s a change of more than 30%. Customers pay the new price at once.',
    confirmLabel: 'Change price',
    cancelLabel: 'Check again',
  }),

  catalogue: {
    searchLabel: 'Search the catalogue',
    emptyTitle: 'Nothing to add',
    emptyMessage:
      'You may already list it. A drink that Pegwise doesn’t know yet can be added by importing a price list.',
    importPriceList: 'Import a price list',
  },
};
