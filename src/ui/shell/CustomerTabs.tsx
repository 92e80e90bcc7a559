import { Redirect, router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wallet from 'lucide-react-native/icons/wallet';

import { useGiftLanding } from '@/hooks/useGiftLanding';
import { useUnseenGiftCount } from '@/hooks/useGifts';
import { useWorkspace } from '@/hooks/useWorkspace';
import { tabText } from '@/i18n/navigation';
import { TabNavigator } from '@/ui/components/navigators';

function ShoppingTabs() {
  useGiftLanding();
  const unseenGiftCount = useUnseenGiftCount();
  return (
    <TabNavigator
      items={[
        { routeName: 'index', label: tabText.home, icon: House },
        { routeName: 'orders', label: tabText.orders, icon: ReceiptText },
        { onAction: () => router.push('/scan'), label: tabText.scanPay, icon: ScanLine },
        { routeName: 'wallet', label: tabText.wallet, icon: Wallet },
        { routeName: 'gifts', label: tabText.gifts, icon: Gift, badgeCount: unseenGiftCount },
      ]}
    />
  );
}

export function CustomerTabs() {
  const { redirectRoute } = useWorkspace();
  return redirectRoute ? <Redirect href={redirectRoute} /> : <ShoppingTabs />;
}
