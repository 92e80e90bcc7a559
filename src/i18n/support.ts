import type { TicketStatus } from '@/api/schema';
import { formatCount } from '@/i18n/format';

export const supportText = {
  title: 'Support',
  newRequest: 'New request',
  emptyTitle: 'How can we help?',
  emptyMessage:
    'Tell us about a problem with an order, a gift or your wallet. Your requests and our answers stay here.',
  requestNumber: (number: number) => `Request #${number}`,
  orderNumber: (number: number) => `Order #${number}`,
  statuses: {
    open: 'Open',
    answered: 'Answered',
    closed: 'Closed',
  } satisfies Record<TicketStatus, string>,

  form: {
    subject: 'Subject',
    subjectPlaceholder: 'A few words on the problem',
    subjectRequired: 'Add a subject.',
    text: 'What happened?',
    textRequired: 'Tell us what happened.',
    send: 'Send request',
    sent: 'Request sent',
  },

  overcharge: {
    title: 'Report an extra charge',
    guaranteeTitle: 'You paid in full',
    guaranteeMessage: 'A store may not ask for more for drinks that you paid for in Pegwise.',
    subject: 'I was asked to pay extra',
    text: 'I paid for this order in Pegwise, but the store asked for more money at the counter.',
    textHint: 'Add how much, and whether you paid it.',
  },

  order: {
    label: 'Order',
    optional: 'Order (optional)',
    choose: 'Link an order',
    linked: 'Linked order',
    remove: 'Remove the linked order',
    pickerTitle: 'Which order?',
    none: 'You have no orders yet. You can send your request without one.',
    showOlder: 'Show older orders',
  },

  photos: {
    label: (count: number, maxCount: number) =>
      count === 0 ? `Photos (optional, up to ${maxCount})` : `Photos (${count} of ${maxCount})`,
    count: (count: number) => formatCount(count, 'photo'),
    camera: 'Camera',
    takePhoto: 'Take a photo with the camera',
    gallery: 'Gallery',
    pickPhotos: 'Choose photos from the gallery',
    remove: (number: number) => `Remove photo ${number}`,
    unreadable: 'That file couldn’t be opened as a photo. Try another one.',
    cameraPurpose: 'Pegwise uses it here only for the photos that you attach.',
    cameraDenied: 'Allow it to take a photo, or choose one from your gallery.',
    cameraBlocked: 'Turn it on in Settings, or choose a photo from your gallery.',
  },

  conversation: {
    waiting: 'We have your message. Our answer will appear here.',
    reply: 'Your reply',
    replyPlaceholder: 'Write a reply',
    send: 'Send reply',
    closed: 'This request is closed.',
  },
};
