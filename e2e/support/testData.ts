import { randomInt } from 'node:crypto';

import type { StockedDrink } from './backend';

/** Outside every served area. */
export const BENGALURU = { lat: 12.9716, lng: 77.5946 };
/** 450 m north of the simulated phone. */
export const NEARBY_POINT = { lat: 13.04585, lng: 80.2341 };

/** A word that no other name resembles. It has no digits, which search would read as a size. */
export function createUniqueName(): string {
  return `Z${Array.from({ length: 9 }, () => String.fromCharCode(97 + randomInt(26))).join('')}`;
}

export function createUniqueDrink(drink: StockedDrink): StockedDrink {
  return { ...drink, name: createUniqueName() };
}
