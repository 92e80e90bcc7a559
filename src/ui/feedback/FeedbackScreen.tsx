import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSendFeedback } from '@/hooks/useFeedback';
import { useOptionalUser } from '@/hooks/useSession';
import { commonText } from '@/i18n/common';
import { feedbackText as text } from '@/i18n/feedback';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { Typography } from '@/ui/components/Typography';
import { RatingField } from '@/ui/feedback/RatingField';
import { createOptionalTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';

const MAX_COMMENT_LENGTH = 2000;
const MAX_CITY_LENGTH = 80;

const feedbackSchema = z.object({
  rating: z.number().nullable(),
  requestedCity: createOptionalTextSchema(MAX_CITY_LENGTH),
  text: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

const TOPIC_SCHEMAS = {
  app: feedbackSchema.refine(({ rating }) => rating !== null, {
    path: ['rating'],
    error: text.ratingRequired,
  }),
  city: feedbackSchema.refine(({ requestedCity }) => requestedCity !== '', {
    path: ['requestedCity'],
    error: text.cityRequired,
  }),
};

/** Rates the app or asks for a city. It works without sign-in. */
export function FeedbackScreen({ topic }: { topic: keyof typeof TOPIC_SCHEMAS }) {
  const topicText = text.topics[topic];
  const isSignedIn = useOptionalUser() !== null;
  const feedback = useSendFeedback();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(TOPIC_SCHEMAS[topic]),
    defaultValues: { rating: null, requestedCity: '', text: '' },
  });
  useDiscardConfirmation(formState.isDirty && !feedback.isSuccess);
  const sendFeedback = handleSubmit((values) => feedback.mutate(values));

  if (feedback.isSuccess) {
    return (
      <Screen title={text.title} footer={<Button label={commonText.done} onPress={navigateBack} />}>
        <ScrollContent>
          <MessageView
            icon={HeartHandshake}
            tone="success"
            title={text.thanksTitle}
            message={topicText.thanks}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormScreen
      title={text.title}
      submitLabel={topicText.send}
      onSubmit={sendFeedback}
      isBusy={feedback.isPending}
      error={feedback.error}
    >
      <Column gap="xs">
        <Typography variant="title">{topicText.heading}</Typography>
        <Typography color="textSecondary">{topicText.message}</Typography>
      </Column>
      {topic === 'city' ? (
        <FormField
          control={control}
          name="requestedCity"
          label={text.city}
          leading={<Icon icon={MapPin} size={18} color="textSecondary" />}
          autoCapitalize="words"
          textContentType="addressCity"
        />
      ) : (
        <Controller
          control={control}
          name="rating"
          render={({ field, fieldState }) => (
            <RatingField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="text"
        label={topicText.commentLabel}
        placeholder={topicText.commentPlaceholder}
        multiline
      />
      {topic === 'app' && isSignedIn && (
        <Notice
          tone="neutral"
          icon={LifeBuoy}
          title={text.supportTitle}
          message={text.supportMessage}
          onPress={() => router.push('/support/new')}
        />
      )}
    </FormScreen>
  );
}
