import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeIndianRupee from 'lucide-react-native/icons/badge-indian-rupee';

import type { Cart } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { useLargestSaving } from '@/hooks/useComparison';
import { cartText } from '@/i18n/cart';
import { formatDistance } from '@/i18n/format';
import { Notice } from '@/ui/components/Notice';

/** Leads to the comparison, and names the store that has the same cart for less, if one does. */
export function ComparisonLink({ cart }: { cart: Cart }) {
  const saving = useLargestSaving(cart);
  const openComparison = () => router.push('/compare');

  if (!saving) {
    return (
      <Notice
        tone="neutral"
        icon={ArrowLeftRight}
        title={cartText.compare}
        onPress={openComparison}
      />
    );
  }
  const { name, distanceMeters } = saving.offer;
  return (
    <Notice
      tone="success"
      icon={BadgeIndianRupee}
      title={cartText.saving(formatRupees(saving.savingPaise))}
      message={distanceMeters === null ? name : `${name}, ${formatDistance(distanceMeters)}`}
      onPress={openComparison}
    />
  );
}
