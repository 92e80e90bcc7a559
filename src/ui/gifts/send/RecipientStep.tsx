import BookUser from 'lucide-react-native/icons/book-user';

import { MAX_GIFT_NAME_LENGTH } from '@/core/gifts';
import { usePermission } from '@/hooks/usePermission';
import { commonText } from '@/i18n/common';
import { sendGiftText } from '@/i18n/gifts';
import { useAdapters } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { ScrollContent } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { FormField, PhoneField } from '@/ui/forms/FormField';
import { ContactList } from '@/ui/gifts/send/ContactList';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';
import type { GiftRecipient } from '@/ui/gifts/send/useGiftDraft';

const text = sendGiftText.recipient;

const SOURCE_OPTIONS = [
  { value: 'contacts', label: text.contacts },
  { value: 'number', label: text.number },
] as const;

const PERMISSION_TEXTS = {
  undetermined: { title: text.requestTitle, message: text.requestMessage },
  denied: { title: text.offTitle, message: text.deniedMessage },
  blocked: { title: text.offTitle, message: text.blockedMessage },
};

export function RecipientStep({ draft, steps }: StepProps) {
  const { links } = useAdapters();
  const { state, request } = usePermission('contacts');
  const isRefused = state === 'denied' || state === 'blocked';
  const source = draft.recipientSource ?? (isRefused ? 'number' : 'contacts');
  const { control, handleSubmit } = draft.recipientForm;

  function selectRecipient(recipient: GiftRecipient): void {
    draft.update({ recipient, recipientSource: source });
    steps.goNext();
  }

  async function requestContacts(): Promise<void> {
    if ((await request()) !== 'granted') draft.update({ recipientSource: 'number' });
  }

  const header = (
    <>
      <StepTitle>{text.title}</StepTitle>
      <SegmentedControl
        options={SOURCE_OPTIONS}
        value={source}
        onChange={(recipientSource) => draft.update({ recipientSource })}
      />
    </>
  );

  if (source === 'number') {
    return (
      <StepLayout
        steps={steps}
        footer={<Button label={commonText.continue} onPress={handleSubmit(selectRecipient)} />}
      >
        <ScrollContent>
          {header}
          {isRefused && <Notice tone="neutral" title={text.typeInstead} />}
          <PhoneField
            control={control}
            name="recipientPhone"
            label={text.phone}
            hint={text.phoneHint}
            autoComplete="off"
          />
          <FormField
            control={control}
            name="recipientName"
            label={text.name}
            maxLength={MAX_GIFT_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="next"
            onSubmitEditing={handleSubmit(selectRecipient)}
          />
        </ScrollContent>
      </StepLayout>
    );
  }

  return (
    <StepLayout steps={steps}>
      {state === 'granted' && (
        <ContactList draft={draft} header={header} onSelect={selectRecipient} />
      )}
      {state !== 'granted' && state !== undefined && (
        <ScrollContent>
          {header}
          <MessageView icon={BookUser} {...PERMISSION_TEXTS[state]}>
            {state === 'blocked' ? (
              <Button label={commonText.openSettings} onPress={links.openSettings} />
            ) : (
              <Button label={text.allow} onPress={requestContacts} />
            )}
            <Button
              variant="secondary"
              label={text.enterNumber}
              onPress={() => draft.update({ recipientSource: 'number' })}
            />
          </MessageView>
        </ScrollContent>
      )}
    </StepLayout>
  );
}
