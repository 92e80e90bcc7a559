import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import type { StoreSummary } from '@/api/schema';
import { commonText } from '@/i18n/common';
import { formatDistance } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { useAdapters } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { ListRow } from '@/ui/components/ListRow';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { Typography } from '@/ui/components/Typography';

interface StoreRowProps {
  store: Pick<StoreSummary, 'name' | 'address' | 'distanceMeters' | 'openIntervals'>;
  /** Under the distance. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function StoreRow({ store, badge, onPress }: StoreRowProps) {
  const distance = store.distanceMeters !== null && (
    <Typography variant="label">{formatDistance(store.distanceMeters)}</Typography>
  );
  const trailing = (distance || badge) && (
    <>
      {distance}
      {badge}
    </>
  );
  return (
    <ListRow title={store.name} subtitle={store.address} trailing={trailing} onPress={onPress}>
      <OpenStatusText intervals={store.openIntervals} />
    </ListRow>
  );
}

export function DirectionsButton({ store }: { store: Pick<StoreSummary, 'name' | 'lat' | 'lng'> }) {
  const { links } = useAdapters();
  const { showToast } = usePrompts();
  return (
    <Button
      variant="secondary"
      isCompact
      icon={Navigation}
      label={commonText.directions}
      onPress={() => links.openDirections(store).catch(() => showToast(commonText.noMapsApp))}
    />
  );
}
