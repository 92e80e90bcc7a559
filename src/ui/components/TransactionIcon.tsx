import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { TransactionType } from '@/api/schema';
import { IconCircle, type IconComponent } from '@/ui/components/Icon';

const ICONS: Record<TransactionType, IconComponent> = {
  topup: Plus,
  order: ShoppingBag,
  scanpay: ScanLine,
  gift: Gift,
  refund: Undo2,
  payout: Landmark,
};

export function TransactionIcon({ type }: { type: TransactionType }) {
  return <IconCircle icon={ICONS[type]} />;
}
