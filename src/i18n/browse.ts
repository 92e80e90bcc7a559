import { countCalendarDays } from '@/core/calendar';
import { formatRupees } from '@/core/money';
import { formatCount } from '@/i18n/format';

/** Text that Home, Search, Drink, Store and Saved share. */
export const browseText = {
  searchPlaceholder: 'Search whisky, beer, Old Monk…',
  searchDrinks: 'Search drinks',
  changeArea: 'Change area',
  payInApp: 'Pay in app',
  payAtCounter: 'Pay at counter',
  notStocked: 'No store nearby stocks this',
  notStockedShort: 'not in stock nearby',
  from: 'from',
  storeCount: (count: number) => formatCount(count, 'store'),
  drinkCount: (count: number) => formatCount(count, 'drink'),
  inStores: (count: number) => `in ${formatCount(count, 'store')}`,
  save: (name: string) => `Save ${name}`,
  unsave: (name: string) => `Remove ${name} from saved`,
  stockChecked(confirmedAt: string | null, now: number): string {
    if (confirmedAt === null) return 'not checked yet';
    const dayCount = countCalendarDays(confirmedAt, now);
    if (dayCount <= 0) return 'checked today';
    return dayCount === 1 ? 'checked yesterday' : `checked ${dayCount} days ago`;
  },
};

export const homeText = {
  storesNear: 'Stores near you in',
  storesIn: 'Stores in',
  changeAreaFrom: (areaName: string) => `${areaName}, change area`,
  wallet: 'Wallet',
  walletBalance: (balance: string) => `Wallet balance ${balance}`,
  account: 'Account',
  stores: 'Stores',
  openNow: 'Open now',
  toggleList: 'Expand or collapse the store list',
  resetMap: 'Reset the map',
  storePin: (name?: string) => (name ? `Map pin: ${name}` : 'Map pin: a store'),
  clusterPin: (count: number) => `Zoom in on ${count} stores`,
  location: {
    off: 'Use your location to see the nearest stores first.',
    turnOn: 'Turn on',
    blocked: 'Location is off for Pegwise, so distances are hidden.',
    settings: 'Settings',
    notFound: 'We haven’t found your location yet, so distances are hidden.',
  },
  noMatchTitle: 'No store matches',
  noMatchMessage: 'Try without the filters to see every store in the area.',
  clearFilters: 'Clear filters',
  noStoresTitle: (areaName: string) => `No stores in ${areaName} yet`,
  noStoresMessage: 'We’re adding them. You can look at another area meanwhile.',
  unavailableTitle: (areaName: string) => `You can’t browse ${areaName} right now`,
};

export const searchText = {
  recent: 'Recent searches',
  clear: 'Clear',
  clearRecent: 'Clear recent searches',
  resultCount: (count: number, areaName: string) => `${formatCount(count, 'drink')} in ${areaName}`,
  closeMatches: 'No exact match. These are close',
  notStockedMessage: (areaName: string) =>
    `Check the spelling, or see what stores in ${areaName} have today.`,
  searchAllGenres: 'Search all drinks',
  showAll: 'Browse all drinks',
};

export const drinkText = {
  title: 'Drink',
  gift: 'Gift this drink',
  nearest: 'Nearest',
  lowestPrice: 'Lowest price',
  priceRange(lowestPaise: number, highestPaise: number, storeCount: number): string {
    const upperBound = highestPaise > lowestPaise ? ` to ${formatRupees(highestPaise)}` : '';
    return `${formatRupees(lowestPaise)}${upperBound} ${browseText.inStores(storeCount)}`;
  },
  outOfStock: 'Out of stock',
  unitPrice: (pricePaise: number) => `${formatRupees(pricePaise)}/100 ml`,
  drinkAtStore: (drinkName: string, storeName: string) => `${drinkName} at ${storeName}`,
  pricePin: (price: string, storeName: string) => `Map pin: ${price} at ${storeName}`,
  notStockedMessage: 'Save it to check again later, or look for something similar.',
  showSimilar: 'See similar drinks',
};

export const storeText = {
  title: 'Store',
  gift: 'Send a gift from this store',
  hours: 'Opening hours',
  today: (weekday: string) => `${weekday} (today)`,
  closures: 'Closures',
  licence: (licenceNumber: string) => `Licence or shop number ${licenceNumber}`,
  counterMessage: 'This store lists its prices here but doesn’t take Pegwise payments.',
  areaOff: (areaName: string) => `Pegwise is paused in ${areaName}, so you can’t order here.`,
  search: 'Search this store',
  closeSearch: 'Close search',
  stock: (confirmedAt: string | null, now: number) =>
    `Stock ${browseText.stockChecked(confirmedAt, now)}`,
  noMatchTitle: 'Not in stock here',
  noMatchMessage: 'Another store nearby may have it.',
  searchOtherStores: 'Search other stores',
  emptyTitle: 'No drinks listed yet',
  emptyMessage: 'This store hasn’t added its stock. Try another store nearby.',
};

export const savedText = {
  title: 'Saved',
  drinks: 'Drinks',
  stores: 'Stores',
  noDrinksTitle: 'No saved drinks',
  noDrinksMessage: 'Tap the heart on a drink to keep its best price one tap away.',
  noStoresTitle: 'No saved stores',
  noStoresMessage: 'Tap the heart on a store to find it here.',
  findStores: 'Find stores',
};
