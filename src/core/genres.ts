export const GENRES = ['whisky', 'beer', 'rum', 'vodka', 'gin', 'wine', 'brandy', 'other'] as const;

export type Genre = (typeof GENRES)[number];

/** What it takes to draw and name a product. */
export interface Drink {
  name: string;
  genre: Genre;
  volumeMl: number;
}
