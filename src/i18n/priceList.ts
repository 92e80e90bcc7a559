import type { PriceListCounts, PriceListField, RejectionReason } from '@/api/schema';
import { formatCount } from '@/i18n/format';

export const priceListText = {
  title: 'Price list',
  importTitle: 'Update every price at once',
  importMessage:
    'Choose a CSV or Excel (XLSX) file of up to 5\u00A0MB. You’ll see what changes before anything is saved.',
  exampleLabel: 'A file needs a name, a size and a price',
  exampleRows: [
    ['Name', 'Size', 'MRP'],
    ['Signature Rare', '750 ml', '1,040'],
    ['Kingfisher Strong', '650 ml', '160'],
  ],
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change',
  exportTitle: 'Export current list',
  exportSummary: 'A CSV file that you can edit and import again',
  export: 'Export',

  previewTitle: 'Review import',
  fileRefused: 'This file can’t be imported',
  columns: 'Columns',
  columnsUsed: 'Columns used',
  fields: {
    name: 'Name',
    volume: 'Size',
    price: 'Price',
    genre: 'Type of drink',
    stock: 'Stock',
  } satisfies Record<PriceListField, string>,
  columnUnused: 'Not in the file',
  columnQuestion: (field: string) => `Which column has the ${field.toLowerCase()}?`,
  otherColumns: 'Other columns',
  sample: (cell: string) => (cell ? `First row: ${cell}` : 'First row is empty'),

  groups: { changed: 'changed', new: 'new', rejected: 'rejected', unchanged: 'unchanged' },
  groupCount: (group: string, count: number) => formatCount(count, group, group),
  emptyGroup: 'No rows of this kind.',
  truncated: (shownCount: number, count: number) =>
    `The first ${shownCount} of ${formatCount(count, 'row')}`,
  largeChanges: (count: number) =>
    `${formatCount(count, 'price changes', 'prices change')} by more than 30%.`,
  largeChange: 'Over 30%',
  previousPrice: (price: string) => `was ${price}`,
  backInStock: 'Back in stock',
  outOfStock: 'Out of stock',
  line: (lineNumber: number) => `Line ${lineNumber}`,
  rejections: {
    extra_cells: 'It has more cells than the header. Look for a stray comma.',
    name_missing: 'The name is empty.',
    name_invalid: 'This isn’t a drink’s name. It may be a total, or too long.',
    volume_missing: 'The size is missing. Write it like 750 ml.',
    volume_invalid: 'The size can’t be read, or differs from the one in the name.',
    price_missing: 'The price is empty.',
    price_invalid: 'The price isn’t an amount in rupees.',
    price_ambiguous: 'The price can be read in two ways. Write it like 1040 or 1,040.50.',
    flag_invalid: 'The stock cell should say yes or no.',
    duplicate: 'It repeats an earlier line, which is used instead.',
    conflict: 'Another line has this drink with a different price or stock. Keep one.',
    store_invalid: 'This row can’t be read.',
  } satisfies Record<RejectionReason, string>,

  apply: (count: number) => `Apply ${formatCount(count, 'change')}`,
  nothingToApply: 'This file changes nothing.',
  applyNothing: 'Apply',
  skipsRejected: (count: number) => `${formatCount(count, 'rejected row')} will be skipped.`,
  confirmLargeChanges: {
    title: 'Apply large price changes?',
    confirmLabel: 'Apply anyway',
    cancelLabel: 'Check again',
  },
  stockChanged: 'Your stock changed after this preview. Nothing was saved; review it again.',
  applied: ({ newCount, changedCount }: PriceListCounts) =>
    `Price list applied: ${formatCount(changedCount, 'drink')} changed, ${formatCount(newCount, 'drink')} added.`,
};
