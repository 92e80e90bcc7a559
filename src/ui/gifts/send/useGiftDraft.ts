import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { GiftRequest } from '@/api/schema';
import type { Genre } from '@/core/genres';
import { MAX_GIFT_MESSAGE_LENGTH, MAX_GIFT_NAME_LENGTH } from '@/core/gifts';
import { useArea, type SelectedArea } from '@/hooks/useAreas';
import { useUser } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { GIFT_ERRORS } from '@/i18n/errors/gifts';
import { sendGiftText } from '@/i18n/gifts';
import type { StoredValue } from '@/services/storedValues';
import { createOptionalTextSchema, phoneSchema } from '@/ui/forms/fieldSchemas';

export const LAST_SENDER_NAME: StoredValue<string | null> = {
  key: 'account:gift-sender-name',
  schema: z.string().nullable(),
  initialValue: null,
};

export type GiftRecipient = Required<Pick<GiftRequest, 'recipientPhone' | 'recipientName'>>;

export interface GiftEntry {
  productId?: string;
  storeId?: string;
}

interface GiftSelections extends GiftEntry {
  area: SelectedArea;
  drinkQuery: string;
  genre: Genre | null;
  contactQuery: string;
  /** Unset until the sender chooses; the contacts permission decides until then. */
  recipientSource?: 'contacts' | 'number';
  recipient?: GiftRecipient;
}

const messageSchema = z.object({
  senderName: createOptionalTextSchema(MAX_GIFT_NAME_LENGTH).min(
    1,
    sendGiftText.message.senderNameRequired,
  ),
  message: createOptionalTextSchema(MAX_GIFT_MESSAGE_LENGTH),
});

function createRecipientSchema(senderPhone: string) {
  return z.object({
    recipientPhone: phoneSchema.refine((phone) => phone !== senderPhone, GIFT_ERRORS.gift_to_self),
    recipientName: createOptionalTextSchema(MAX_GIFT_NAME_LENGTH),
  });
}

export type GiftDraft = ReturnType<typeof useGiftDraft>;

/** Everything that the sender has entered. It outlives the steps, so Back loses nothing. */
export function useGiftDraft(entry: GiftEntry) {
  const user = useUser();
  const [lastSenderName] = useStoredValue(LAST_SENDER_NAME);
  const [selections, setSelections] = useState<GiftSelections>({
    ...entry,
    area: useArea(),
    drinkQuery: '',
    genre: null,
    contactQuery: '',
  });
  const recipientForm = useForm({
    resolver: zodResolver(createRecipientSchema(user.phone)),
    defaultValues: { recipientPhone: '', recipientName: '' },
  });
  const messageForm = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: { senderName: lastSenderName ?? user.name ?? '', message: '' },
  });
  const dirtyFlags = [recipientForm.formState.isDirty, messageForm.formState.isDirty];

  return {
    ...selections,
    recipientForm,
    messageForm,
    hasTypedInput: dirtyFlags.includes(true),
    update: (changes: Partial<GiftSelections>) =>
      setSelections((current) => ({ ...current, ...changes })),
  };
}
