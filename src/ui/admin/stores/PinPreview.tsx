import type { Point } from '@/core/geography';
import { adminStoreText } from '@/i18n/admin/stores';
import { MapPanel } from '@/ui/components/MapPanel';
import { MapPin } from '@/ui/components/MapPin';
import { RADIUS } from '@/ui/theme/tokens';

const STREET_ZOOM = 15;

export function PinPreview({ point: { lat, lng } }: { point: Point }) {
  const element = <MapPin label={adminStoreText.pin} isHighlighted />;
  return (
    <MapPanel
      viewport={{ lat, lng, zoom: STREET_ZOOM }}
      markers={[{ id: 'store', lat, lng, element }]}
      style={{ height: 140, borderRadius: RADIUS.card }}
    />
  );
}
