import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { filterContacts, listMobileNumbers, type Contact } from '@/core/contacts';
import { truncateGiftName } from '@/core/gifts';
import { formatPhone, parseMobileNumber } from '@/core/phone';
import { useContacts } from '@/hooks/useContacts';
import { useUser } from '@/hooks/useSession';
import { GIFT_ERRORS } from '@/i18n/errors/gifts';
import { sendGiftText } from '@/i18n/gifts';
import { usePrompts } from '@/providers/PromptsContext';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { IconCircle } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { SearchField } from '@/ui/components/SearchField';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import type { GiftDraft, GiftRecipient } from '@/ui/gifts/send/useGiftDraft';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const AVATAR_SIZE = 40;

const text = sendGiftText.recipient;

function ContactAvatar({ name, isSelectable }: { name?: string; isSelectable: boolean }) {
  const { colors } = useTheme();
  if (!name) return <IconCircle icon={UserRound} size={AVATAR_SIZE} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
        borderRadius: RADIUS.pill,
        backgroundColor: isSelectable ? colors.successSurface : colors.surfaceMuted,
      }}
    >
      <Typography
        variant="label"
        color={isSelectable ? 'success' : 'textSecondary'}
        allowFontScaling={false}
      >
        {[...name][0]?.toUpperCase()}
      </Typography>
    </Column>
  );
}

interface ContactRowProps {
  contact: Contact;
  selectedPhone?: string;
  onPress: () => void;
}

function ContactRow({ contact, selectedPhone, onPress }: ContactRowProps) {
  const phones = listMobileNumbers(contact);
  const name = contact.name?.trim();
  const firstPhone = phones[0] && formatPhone(phones[0]);
  const phoneDetail = phones.length > 1 ? text.numberCount(phones.length) : name && firstPhone;
  const isSelected = phones.some((phone) => phone === selectedPhone);
  return (
    <ListRow
      leading={<ContactAvatar name={name} isSelectable={phones.length > 0} />}
      title={name || firstPhone || contact.phoneNumbers.join(', ')}
      titleColor={firstPhone ? 'textPrimary' : 'textSecondary'}
      subtitle={firstPhone ? phoneDetail : text.noMobile}
      trailing={isSelected && <Badge tone="success" label={sendGiftText.selected} />}
      onPress={firstPhone ? onPress : undefined}
    />
  );
}

interface ContactListProps {
  draft: GiftDraft;
  header: ReactNode;
  onSelect: (recipient: GiftRecipient) => void;
}

export function ContactList({ draft, header, onSelect }: ContactListProps) {
  const contacts = useContacts();
  const user = useUser();
  const { showToast } = usePrompts();
  const [ambiguousContact, setAmbiguousContact] = useState<Contact | null>(null);

  function selectNumber(contact: Contact, recipientPhone: string): void {
    setAmbiguousContact(null);
    if (recipientPhone === user.phone) return showToast(GIFT_ERRORS.gift_to_self);
    onSelect({ recipientPhone, recipientName: truncateGiftName(contact.name ?? '') });
  }

  function selectContact(contact: Contact): void {
    const [phone, ...otherPhones] = listMobileNumbers(contact);
    if (phone && otherPhones.length === 0) return selectNumber(contact, phone);
    Keyboard.dismiss();
    setAmbiguousContact(contact);
  }

  function switchToManualEntry(): void {
    const result = parseMobileNumber(draft.contactQuery);
    if ('phone' in result) {
      draft.recipientForm.setValue('recipientPhone', result.phone.replace('+91', ''));
    }
    draft.update({ recipientSource: 'number' });
  }

  return (
    <>
      <QueryList
        query={contacts}
        getItems={(items) => filterContacts(items, draft.contactQuery)}
        getKey={(contact) => contact.id}
        header={
          <>
            {header}
            <SearchField
              label={text.search}
              value={draft.contactQuery}
              onChangeText={(contactQuery) => draft.update({ contactQuery })}
            />
          </>
        }
        empty={
          <MessageView icon={UserSearch} title={text.noneTitle} message={text.noneMessage}>
            <Button label={text.enterNumber} onPress={switchToManualEntry} />
          </MessageView>
        }
        placeholderLeadingSize={AVATAR_SIZE}
        renderRow={(contact) => (
          <ContactRow
            contact={contact}
            selectedPhone={draft.recipient?.recipientPhone}
            onPress={() => selectContact(contact)}
          />
        )}
      />
      {ambiguousContact && (
        <Sheet title={text.whichNumber} onClose={() => setAmbiguousContact(null)}>
          <RowCard>
            {listMobileNumbers(ambiguousContact).map((phone) => (
              <ListRow
                key={phone}
                leading={<IconCircle icon={Smartphone} />}
                title={formatPhone(phone)}
                subtitle={ambiguousContact.name}
                onPress={() => selectNumber(ambiguousContact, phone)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
