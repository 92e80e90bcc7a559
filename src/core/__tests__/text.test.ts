import { wrapText } from '@/core/text';

it.each([
  ['Park Wines', ['Park Wines']],
  ['Panagal  Park Wines', ['Panagal', 'Park Wines']],
  ['Thiruvanmiyur Wines', ['Thiruvanmi', 'yur Wines']],
])('wraps "%s" at 10 characters', (text, expectedLines) => {
  expect(wrapText(text, 10)).toEqual(expectedLines);
});
