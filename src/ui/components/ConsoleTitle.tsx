import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserRound from 'lucide-react-native/icons/user-round';

import { useUser } from '@/hooks/useSession';
import { useStoreSettings } from '@/hooks/useStoreSettings';
import { commonText } from '@/i18n/common';
import { consoleText as text } from '@/i18n/console';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { PageTitle } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';

function returnToAdmin(): void {
  if (router.canDismiss()) router.dismiss();
  else router.replace('/admin');
}

/** The title of a console tab, with the store's name and the way out of the console. */
export function ConsoleTitle({ title }: { title: string }) {
  const storeName = useStoreSettings(useConsoleStoreId()).data?.name;
  const exitButton =
    useUser().role === 'admin' ? (
      <Button
        label={text.admin}
        accessibilityLabel={text.backToAdmin}
        icon={ChevronLeft}
        variant="secondary"
        isCompact
        onPress={returnToAdmin}
      />
    ) : (
      <IconButton
        icon={UserRound}
        label={text.account}
        variant="outlined"
        onPress={() => router.push('/account')}
      />
    );
  return (
    <PageTitle overline={storeName ?? commonText.appName} title={title} actions={exitButton} />
  );
}
