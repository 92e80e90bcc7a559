import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH } from '@/core/tickets';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useCreateTicket, type TicketDraft } from '@/hooks/useTickets';
import { supportText as text } from '@/i18n/support';
import { usePrompts } from '@/providers/PromptsContext';
import type { LocalFile } from '@/services/adapters';
import { Notice } from '@/ui/components/Notice';
import { createOptionalTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';
import { LinkedOrderField } from '@/ui/support/LinkedOrderField';
import { PhotosField } from '@/ui/support/PhotosField';

const ticketSchema = z.object({
  subject: createOptionalTextSchema(MAX_SUBJECT_LENGTH).min(1, text.form.subjectRequired),
  text: createOptionalTextSchema(MAX_MESSAGE_LENGTH).min(1, text.form.textRequired),
  orderId: z.string().nullable(),
  photos: z.array(z.custom<LocalFile>()),
});

interface NewTicketScreenProps {
  kind: TicketDraft['kind'];
  initialOrderId: string | null;
}

export function NewTicketScreen({ kind, initialOrderId }: NewTicketScreenProps) {
  const { showToast } = usePrompts();
  const createTicket = useCreateTicket();
  const isOvercharge = kind === 'overcharge';
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: {
      subject: isOvercharge ? text.overcharge.subject : '',
      text: isOvercharge ? text.overcharge.text : '',
      orderId: initialOrderId,
      photos: [],
    },
  });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  const sendTicket = handleSubmit((values) =>
    createTicket.mutate(
      { ...values, kind },
      {
        onSuccess(ticket) {
          markSaved();
          showToast(text.form.sent);
          router.replace(`/support/${ticket.id}`);
        },
      },
    ),
  );

  return (
    <FormScreen
      title={isOvercharge ? text.overcharge.title : text.newRequest}
      submitLabel={text.form.send}
      onSubmit={sendTicket}
      isBusy={createTicket.isPending}
      error={createTicket.error}
    >
      {isOvercharge && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={text.overcharge.guaranteeTitle}
          message={text.overcharge.guaranteeMessage}
        />
      )}
      <FormField
        control={control}
        name="subject"
        label={text.form.subject}
        placeholder={text.form.subjectPlaceholder}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <FormField
        control={control}
        name="text"
        label={text.form.text}
        hint={isOvercharge ? text.overcharge.textHint : undefined}
        multiline
      />
      <Controller
        control={control}
        name="orderId"
        render={({ field }) => (
          <LinkedOrderField
            orderId={field.value}
            onChange={field.onChange}
            isRequired={isOvercharge}
          />
        )}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => <PhotosField photos={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
