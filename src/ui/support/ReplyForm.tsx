import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useForm, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { z } from 'zod';

import type { TicketView } from '@/api/schema';
import { MAX_MESSAGE_LENGTH } from '@/core/tickets';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useReplyToTicket } from '@/hooks/useTickets';
import { supportText } from '@/i18n/support';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { ErrorNotice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { TOUCH_TARGET } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const text = supportText.conversation;
const replySchema = z.object({ message: createRequiredTextSchema(MAX_MESSAGE_LENGTH) });

export function ReplyForm({ ticket }: { ticket: TicketView }) {
  const { colors } = useTheme();
  const reply = useReplyToTicket(ticket.id);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { message: '' },
  });
  const hasDraft = useWatch({ control, name: 'message' }).trim() !== '';
  useDiscardConfirmation(hasDraft);
  const sendReply = handleSubmit(({ message }) =>
    reply.mutate(message, { onSuccess: () => reset() }),
  );

  // A draft stays on screen when support closes the ticket while the customer is typing.
  if (ticket.status === 'closed' && !hasDraft) {
    return (
      <>
        <Typography variant="detail" color="textSecondary" align="center">
          {text.closed}
        </Typography>
        <Button
          variant="secondary"
          label={supportText.newRequest}
          onPress={() => router.replace(`/support/new?orderId=${ticket.order?.id ?? ''}`)}
        />
      </>
    );
  }

  return (
    <>
      <ErrorNotice error={reply.error} />
      <FormField
        control={control}
        name="message"
        label={text.reply}
        isLabelHidden
        placeholder={text.replyPlaceholder}
        multiline
        readOnly={reply.isPending}
        style={styles.input}
        trailing={
          reply.isPending ? (
            <ActivityIndicator color={colors.primary} style={styles.spinner} />
          ) : (
            <IconButton
              icon={SendHorizontal}
              color="primary"
              label={text.send}
              isDisabled={!hasDraft}
              onPress={sendReply}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, maxHeight: 132 },
  spinner: { width: TOUCH_TARGET },
});
