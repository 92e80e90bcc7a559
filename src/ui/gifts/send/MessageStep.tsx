import { useWatch } from 'react-hook-form';

import type { GiftProduct } from '@/api/schema';
import { MAX_GIFT_MESSAGE_LENGTH, MAX_GIFT_NAME_LENGTH } from '@/core/gifts';
import { giftText, sendGiftText } from '@/i18n/gifts';
import { Button } from '@/ui/components/Button';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { ScrollContent } from '@/ui/components/Screen';
import { FormField } from '@/ui/forms/FormField';
import { GiftCard } from '@/ui/gifts/GiftCard';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';

const text = sendGiftText.message;

export function MessageStep({ draft, steps, product }: StepProps & { product?: GiftProduct }) {
  const { control, handleSubmit, setValue } = draft.messageForm;
  const [senderName, message] = useWatch({ control, name: ['senderName', 'message'] });

  function appendSuggestion(suggestion: string): void {
    const newMessage = `${message.trim()} ${suggestion}`.trim();
    if (newMessage.length > MAX_GIFT_MESSAGE_LENGTH) return;
    setValue('message', newMessage, { shouldDirty: true });
  }

  return (
    <StepLayout
      steps={steps}
      footer={<Button label={text.review} onPress={handleSubmit(steps.goNext)} />}
    >
      <ScrollContent>
        <StepTitle>{text.title}</StepTitle>
        <FormField
          control={control}
          name="senderName"
          label={text.senderName}
          hint={text.senderNameHint}
          maxLength={MAX_GIFT_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormField
          control={control}
          name="message"
          label={text.message}
          hint={text.length(message.length, MAX_GIFT_MESSAGE_LENGTH)}
          maxLength={MAX_GIFT_MESSAGE_LENGTH}
          multiline
        />
        <ChipScroller>
          {text.suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => appendSuggestion(suggestion)}
            />
          ))}
        </ChipScroller>
        {product && (
          <GiftCard
            overline={giftText.sentYou(senderName.trim() || text.anonymousSender)}
            product={product}
            message={message.trim()}
          />
        )}
      </ScrollContent>
    </StepLayout>
  );
}
