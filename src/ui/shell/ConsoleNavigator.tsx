import { Redirect, router, Stack } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';

import { useOrderQueue } from '@/hooks/useOrderQueue';
import { useUser } from '@/hooks/useSession';
import { consoleText } from '@/i18n/console';
import { ConsoleStoreContext, useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { TabNavigator, useStackOptions } from '@/ui/components/navigators';

const text = consoleText.tabs;

export function ConsoleNavigator({ storeId }: { storeId: string }) {
  const user = useUser();
  const stackOptions = useStackOptions();
  // An admin can move staff to another store while they are signed in.
  if (user.role === 'staff' && user.storeId !== storeId) {
    return <Redirect href={`/console/${user.storeId}`} />;
  }
  return (
    <ConsoleStoreContext value={storeId}>
      <Stack screenOptions={stackOptions} />
    </ConsoleStoreContext>
  );
}

export function ConsoleTabs() {
  const storeId = useConsoleStoreId();
  const badgeCount = useOrderQueue(storeId).data?.paidCount;
  const openScanner = () => router.push(`/console/${storeId}/scan`);
  return (
    <TabNavigator
      items={[
        { routeName: 'index', label: text.handover, icon: ConciergeBell, badgeCount },
        { routeName: 'stock', label: text.stock, icon: Boxes },
        { onAction: openScanner, label: text.scan, icon: ScanLine },
        { routeName: 'earnings', label: text.earnings, icon: IndianRupee },
        { routeName: 'settings', label: text.settings, icon: Store },
      ]}
    />
  );
}
