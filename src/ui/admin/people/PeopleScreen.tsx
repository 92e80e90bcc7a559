import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useFindUser } from '@/hooks/admin/useAdminUsers';
import { peopleText as text } from '@/i18n/admin/people';
import { Button } from '@/ui/components/Button';
import { PageTitle } from '@/ui/components/Headings';
import { MessageView } from '@/ui/components/MessageView';
import { ErrorNotice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { phoneSchema } from '@/ui/forms/fieldSchemas';
import { PhoneField } from '@/ui/forms/FormField';

const lookupSchema = z.object({ phone: phoneSchema });

export function PeopleScreen() {
  const findUser = useFindUser();
  const form = useForm({ resolver: zodResolver(lookupSchema), defaultValues: { phone: '' } });
  const submitLookup = form.handleSubmit((values) => {
    Keyboard.dismiss();
    findUser.mutate(values, { onSuccess: (user) => user && router.push(`/admin/user/${user.id}`) });
  });
  return (
    <Screen isTab>
      <ScrollContent>
        <PageTitle title={text.title} />
        <PhoneField
          control={form.control}
          name="phone"
          label={text.phone}
          enterKeyHint="search"
          onSubmitEditing={() => submitLookup()}
        />
        <Button label={text.find} isBusy={findUser.isPending} onPress={submitLookup} />
        <ErrorNotice error={findUser.error} />
        {findUser.data === null ? (
          <MessageView icon={SearchX} title={text.notFoundTitle} message={text.notFoundMessage} />
        ) : (
          <MessageView icon={UserRoundSearch} title={text.introTitle} message={text.introMessage} />
        )}
      </ScrollContent>
    </Screen>
  );
}
