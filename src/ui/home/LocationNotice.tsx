import LocateOff from 'lucide-react-native/icons/locate-off';

import { usePermission } from '@/hooks/usePermission';
import { useUserPoint } from '@/hooks/useUserPoint';
import { homeText } from '@/i18n/browse';
import { useAdapters } from '@/providers/ServicesProvider';
import { Notice } from '@/ui/components/Notice';

const text = homeText.location;

/** Says why there are no distances and how to get them; with a location it renders nothing. */
export function LocationNotice() {
  const { links } = useAdapters();
  const permission = usePermission('location');
  const point = useUserPoint();
  if (point || permission.state === undefined) return null;

  const request = { title: text.off, actionLabel: text.turnOn, onPress: permission.request };
  const settings = { actionLabel: text.settings, onPress: links.openSettings };
  const notices = {
    undetermined: request,
    denied: request,
    blocked: { title: text.blocked, ...settings },
    granted: { title: text.notFound, ...settings },
  };
  return <Notice tone="neutral" icon={LocateOff} {...notices[permission.state]} />;
}
