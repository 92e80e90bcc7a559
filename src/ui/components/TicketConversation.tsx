import { StyleSheet, View } from 'react-native';

import type { MessageAuthor, TicketMessageView, TicketView } from '@/api/schema';
import { formatNearbyTime, joinDetails } from '@/i18n/format';
import { ticketConversationText as text } from '@/i18n/ticketConversation';
import { Column } from '@/ui/components/Layout';
import { TicketPhotos } from '@/ui/components/TicketPhotos';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface TicketMessageProps {
  message: TicketMessageView;
  isOwn: boolean;
  photoUrls: string[];
}

function TicketMessage({ message, isOwn, photoUrls }: TicketMessageProps) {
  const { colors } = useTheme();
  // Any admin may have written a message from support, so only a customer is "You".
  const author = isOwn && message.author === 'customer' ? text.you : text.authors[message.author];
  const bubbleStyle = isOwn
    ? [styles.ownBubble, { backgroundColor: colors.successSurface }]
    : [styles.otherBubble, { backgroundColor: colors.surface }];
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, { borderColor: colors.border }, bubbleStyle]}>
        <Typography selectable>{message.text}</Typography>
      </View>
      {photoUrls.length > 0 && <TicketPhotos paths={photoUrls} />}
      <Typography variant="caption" color="textSecondary">
        {joinDetails(author, formatNearbyTime(message.createdAt))}
      </Typography>
    </Column>
  );
}

interface TicketConversationProps {
  ticket: Pick<TicketView, 'messages' | 'photoUrls'>;
  /** The side whose messages are aligned to the end. */
  viewer: MessageAuthor;
}

/** A ticket's messages, oldest first. Its photos belong to the first one. */
export function TicketConversation({ ticket, viewer }: TicketConversationProps) {
  return (
    <Column gap="lg">
      {ticket.messages.map((message, index) => (
        <TicketMessage
          key={message.id}
          message={message}
          isOwn={message.author === viewer}
          photoUrls={index === 0 ? ticket.photoUrls : []}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingVertical: SPACING.sm + 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
  },
  ownBubble: { borderBottomEndRadius: SPACING.xs },
  otherBubble: { borderBottomStartRadius: SPACING.xs },
});
