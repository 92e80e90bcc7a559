import type { ErrorTexts } from '@/i18n/errors/types';

export const SUPPORT_ERRORS = {
  deletion_blocked: 'Finish your open orders, gifts and top-ups first.',
  order_not_collected: 'You can report an extra charge once the order is collected.',
  photo_not_an_image: 'One of the files isn’t a photo. Remove it and try again.',
  photo_too_large: 'Each photo can be up to 5 MB.',
  too_many_photos: 'You can add up to 3 photos.',
  ticket_closed: 'This request is closed. Start a new one if you still need help.',
} satisfies ErrorTexts;
