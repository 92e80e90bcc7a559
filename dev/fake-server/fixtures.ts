import type { AreaView, StoreSummary, UserView } from '@/api/schema';
import type { CartProduct } from '@/core/cart';

export function createId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** The timestamp `hours` from now; negative for the past. */
export function createTimestamp(hours = 0): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export const CHENNAI: AreaView = {
  id: 'chennai',
  name: 'Chennai',
  state: 'Tamil Nadu',
  active: true,
  minAge: 21,
  retailerType: 'state',
  lat: 13.05,
  lng: 80.24,
};

export const CHANDIGARH: AreaView = {
  id: 'chandigarh',
  name: 'Chandigarh',
  state: 'Chandigarh',
  active: true,
  minAge: 25,
  retailerType: 'private',
  lat: 30.73,
  lng: 76.78,
};

export const STORE: StoreSummary = {
  id: createId(101),
  areaId: CHENNAI.id,
  name: 'Pondy Bazaar Cellars',
  address: 'Thyagaraya Road, T. Nagar',
  lat: 13.0405,
  lng: 80.238,
  affiliated: true,
  distanceMeters: 450,
  openIntervals: [{ opensAt: createTimestamp(-2), closesAt: createTimestamp(5) }],
  stockConfirmedAt: createTimestamp(-1),
};

export const RUM: CartProduct = {
  productId: createId(201),
  name: 'Old Monk Gold Reserve',
  genre: 'rum',
  volumeMl: 750,
  pricePaise: 84_000,
};

export const BEER: CartProduct = {
  productId: createId(202),
  name: 'Kingfisher Strong',
  genre: 'beer',
  volumeMl: 650,
  pricePaise: 16_000,
};

export const CUSTOMER: UserView = {
  id: createId(1),
  phone: '+919876543210',
  name: null,
  dob: '1990-08-14',
  role: 'customer',
  storeId: null,
};

export const STAFF: UserView = { ...CUSTOMER, id: createId(2), role: 'staff', storeId: STORE.id };
export const ADMIN: UserView = { ...CUSTOMER, id: createId(3), role: 'admin' };

/** The one-time code that the fake server accepts. */
export const VALID_CODE = '042917';
