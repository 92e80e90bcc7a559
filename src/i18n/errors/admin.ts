import type { ErrorTexts } from '@/i18n/errors/types';

export const ADMIN_ERRORS = {
  closure_period_invalid: 'The end must be after the start, in the future and not too far ahead.',
  licence_number_taken: 'Another store in this area has this licence number.',
  pin_outside_area: 'This pin is outside the area. Check the coordinates.',
  product_name_has_size: 'Leave the size out of the name. It has a field of its own.',
  payout_amount_changed: 'The balance has changed. Check the amount and try again.',
  payout_pending: 'Record the return of the balance before closing this ticket.',
  user_is_admin: 'This number belongs to an admin, who can already manage every store.',
  product_exists: 'A drink with this name and size already exists.',
  statement_already_paid: 'This statement’s payout is already recorded.',
  statement_export_too_large: 'Too many statements to export. Choose fewer days.',
  statement_open: 'Today’s statement closes at midnight. Record its payout after that.',
  top_up_already_refunded: 'This refund is already recorded.',
  wallet_empty: 'This wallet has no balance to return.',
} satisfies ErrorTexts;
