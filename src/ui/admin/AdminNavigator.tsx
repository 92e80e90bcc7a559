import { Stack } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';

import { useAdminOverview } from '@/hooks/admin/useAdminOverview';
import { overviewText } from '@/i18n/admin/overview';
import { TabNavigator, useStackOptions } from '@/ui/components/navigators';

const text = overviewText.tabs;

export function AdminNavigator() {
  return <Stack screenOptions={useStackOptions()} />;
}

export function AdminTabs() {
  const badgeCount = useAdminOverview().data?.openTicketCount;
  return (
    <TabNavigator
      items={[
        { routeName: 'index', label: text.overview, icon: LayoutDashboard },
        { routeName: 'stores', label: text.stores, icon: Store },
        { routeName: 'tickets', label: text.tickets, icon: LifeBuoy, badgeCount },
        { routeName: 'payouts', label: text.payouts, icon: Landmark },
        { routeName: 'people', label: text.people, icon: Users },
      ]}
    />
  );
}
