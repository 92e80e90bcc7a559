import Clock from 'lucide-react-native/icons/clock';

import type { TopUpView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { topUpText } from '@/i18n/wallet';
import { Notice } from '@/ui/components/Notice';

interface PendingTopUpNoticesProps {
  topUps: TopUpView[];
  onResume: (topUpId: string) => void;
}

export function PendingTopUpNotices({ topUps, onResume }: PendingTopUpNoticesProps) {
  return topUps.map(({ id, amountPaise }) => (
    <Notice
      key={id}
      icon={Clock}
      title={topUpText.pendingNotice(formatRupees(amountPaise))}
      actionLabel={topUpText.resume}
      onPress={() => onResume(id)}
    />
  ));
}
