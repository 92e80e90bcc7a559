import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '@/core/tickets';
import { useAnswerTicket, useCloseTicket } from '@/hooks/admin/useAdminTickets';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { adminTicketText as text } from '@/i18n/admin/tickets';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';

const replySchema = z.object({ text: createRequiredTextSchema(MAX_MESSAGE_LENGTH) });

export function TicketReplyForm({ ticketId }: { ticketId: string }) {
  const { confirmAction } = usePrompts();
  const answerTicket = useAnswerTicket(ticketId);
  const closeTicket = useCloseTicket(ticketId);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { text: '' },
  });
  const hasDraft = formState.isDirty;
  useDiscardConfirmation(hasDraft);

  async function confirmClosing(): Promise<void> {
    if (await confirmAction(text.confirmClose(hasDraft))) closeTicket.mutate();
  }

  return (
    <>
      <ErrorNotice error={answerTicket.error ?? closeTicket.error} />
      <FormField
        control={control}
        name="text"
        label={text.reply}
        placeholder={text.reply}
        isLabelHidden
        multiline
        readOnly={answerTicket.isPending}
        style={{ minHeight: 64, maxHeight: 140 }}
      />
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          label={text.close}
          isBusy={closeTicket.isPending}
          onPress={confirmClosing}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={text.send}
          isBusy={answerTicket.isPending}
          onPress={handleSubmit((reply) =>
            answerTicket.mutate(reply, { onSuccess: () => reset() }),
          )}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
}
