import { computePricePer100MlPaise, filterCatalogue, indexCatalogue } from '@/core/catalogue';
import type { Genre } from '@/core/genres';

const index = indexCatalogue([
  { name: 'Bacardi Limón', genre: 'rum', volumeMl: 180 },
  { name: 'Black & White', genre: 'whisky', volumeMl: 750 },
  { name: 'McDowell’s No.1', genre: 'whisky', volumeMl: 375 },
  { name: 'Old Monk', genre: 'rum', volumeMl: 750 },
]);

function findNames(text: string, genre: Genre | null = null) {
  return filterCatalogue(index, text, genre).map(({ name }) => name);
}

it('orders a catalogue by genre and keeps the order within a genre', () => {
  expect(findNames('')).toEqual(['Black & White', 'McDowell’s No.1', 'Bacardi Limón', 'Old Monk']);
});

it('keeps only the chosen genre', () => {
  expect(findNames('', 'rum')).toEqual(['Bacardi Limón', 'Old Monk']);
});

it.each([
  ['oldmonk', 'Old Monk'],
  ['monk OLD', 'Old Monk'],
  ['rum 750ml', 'Old Monk'],
  ['limon', 'Bacardi Limón'],
  ['black n white', 'Black & White'],
  ["mcdowell's no 1", 'McDowell’s No.1'],
])('finds "%s"', (text, expectedName) => {
  expect(findNames(text)).toEqual([expectedName]);
});

it('rounds the price per 100 ml to whole rupees', () => {
  expect(computePricePer100MlPaise(14_000, 180)).toBe(7_800);
});
