import type { ErrorTexts } from '@/i18n/errors/types';

export const STOCK_ERRORS = {
  stock_version_stale: 'A colleague changed this a moment ago. Check it, then save again.',
  price_change_unconfirmed: 'This changes the price by more than 30%. Confirm it to save.',
  import_column_unresolved: 'We can’t tell which column to use. Choose one.',
  import_file_too_large: 'This file is over 5 MB, or too large once opened.',
  import_file_unreadable: 'We can’t read this file. Save it as CSV or XLSX and try again.',
  import_header_missing: 'The file needs a header row with columns for the name and the price.',
  import_sheet_ambiguous: 'Several sheets hold a price list. Keep one and try again.',
  import_too_many_rows: 'This file has over 20,000 rows.',
} satisfies ErrorTexts;
