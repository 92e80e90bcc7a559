import { GENRES, type Drink, type Genre } from '@/core/genres';

/** Words without case, accents or punctuation; "&" and "n" read as "and". */
function splitSearchWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('&', ' and ')
    .toLowerCase();
  const words = plainText.match(/\p{L}+|\d+/gu) ?? [];
  return words.map((word) => (word === 'n' ? 'and' : word));
}

/** Orders `items` by genre and gives each the text that `filterCatalogue` searches. */
export function indexCatalogue<Item extends Drink>(items: readonly Item[]) {
  return GENRES.flatMap((genre) => items.filter((item) => item.genre === genre)).map((item) => ({
    item,
    searchText: `${splitSearchWords(item.name).join('')} ${item.genre} ${item.volumeMl}ml`,
  }));
}

/** The items of `genre`, or of all genres for null, that contain every word of `text`. */
export function filterCatalogue<Item extends Drink>(
  index: readonly { item: Item; searchText: string }[],
  text: string,
  genre: Genre | null,
): Item[] {
  // "and" is optional, so that a name that starts with N is found from its first letter.
  const words = splitSearchWords(text).filter((word) => word !== 'and');
  return index
    .filter(({ item }) => genre === null || item.genre === genre)
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ item }) => item);
}

/** Rounded to whole rupees, because it is for comparing sizes and is never charged. */
export function computePricePer100MlPaise(pricePaise: number, volumeMl: number): number {
  return Math.round(pricePaise / volumeMl) * 100;
}
