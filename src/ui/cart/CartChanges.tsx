import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { LineChange } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { cartText } from '@/i18n/cart';
import { describeDrink } from '@/ui/cart/describeDrink';
import { Notice } from '@/ui/components/Notice';

const text = cartText.changes;

function describeChange({ line, newPricePaise }: LineChange): string {
  const drink = describeDrink(line);
  if (newPricePaise === null) return text.removed(drink);
  return text.newPrice(drink, formatRupees(line.pricePaise), formatRupees(newPricePaise));
}

/** Shows and announces each line that the store changed. Renders nothing without changes. */
export function CartChanges({ changes }: { changes: LineChange[] }) {
  const message = changes.map(describeChange).join('\n');
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Notice title={text.title} message={message} /> : null;
}
