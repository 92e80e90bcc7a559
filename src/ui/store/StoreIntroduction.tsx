import Banknote from 'lucide-react-native/icons/banknote';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { StoreDetail } from '@/api/schema';
import { useNow } from '@/hooks/useNow';
import { browseText, storeText } from '@/i18n/browse';
import { formatDistance, joinDetails } from '@/i18n/format';
import { ClosureNotice } from '@/ui/components/ClosureNotice';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { DirectionsButton } from '@/ui/components/StoreRow';
import { Typography } from '@/ui/components/Typography';
import { HoursSheet } from '@/ui/store/HoursSheet';

/** Name, address, hours and whatever stands in the way of a purchase. */
export function StoreIntroduction({ store }: { store: StoreDetail }) {
  const now = useNow();
  const [showsHours, setShowsHours] = useState(false);
  const distance = store.distanceMeters !== null && formatDistance(store.distanceMeters);
  const { address, areaName } = store;
  const fullAddress = address.includes(areaName) ? address : `${address}, ${areaName}`;
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Typography variant="title">{store.name}</Typography>
        <Typography variant="detail" color="textSecondary">
          {joinDetails(distance, fullAddress)}
        </Typography>
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <PressableSurface
          accessibilityHint={storeText.hours}
          onPress={() => setShowsHours(true)}
          style={{ flexShrink: 1 }}
        >
          <Row gap="xs">
            <OpenStatusText intervals={store.openIntervals} />
            <Icon icon={ChevronDown} size={16} color="textSecondary" />
          </Row>
          <Typography variant="caption" color="textSecondary">
            {storeText.stock(store.stockConfirmedAt, now)}
          </Typography>
        </PressableSurface>
        <DirectionsButton store={store} />
      </Row>
      <ClosureNotice closures={store.closures} />
      {!store.areaActive && <Notice title={storeText.areaOff(store.areaName)} />}
      {!store.affiliated && (
        <Notice
          tone="neutral"
          icon={Banknote}
          title={browseText.payAtCounter}
          message={storeText.counterMessage}
        />
      )}
      {showsHours && <HoursSheet store={store} onClose={() => setShowsHours(false)} />}
    </Column>
  );
}
