import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import { useNow } from '@/hooks/useNow';
import { useStoreSettings } from '@/hooks/useStoreSettings';
import { formatNearbyTime } from '@/i18n/format';
import { storeSettingsText as text } from '@/i18n/storeSettings';
import { Notice } from '@/ui/components/Notice';

/** Tells staff what stops or will stop their store's sales. Renders nothing on a normal day. */
export function StoreStatusNotices({ storeId }: { storeId: string }) {
  const settings = useStoreSettings(storeId).data;
  const now = useNow();
  if (!settings) return null;
  const { pause, areaClosures } = settings;
  const closure = areaClosures.find(({ endsAt }) => Date.parse(endsAt) > now);
  return (
    <>
      {!settings.affiliated && <Notice tone="neutral" {...text.notAffiliated} />}
      {pause && Date.parse(pause.endsAt) > now && (
        <Notice
          icon={CirclePause}
          title={text.pausedUntil(formatNearbyTime(pause.endsAt, now))}
          message={pause.reason}
          onPress={() => router.push(`/console/${storeId}/pause`)}
        />
      )}
      {closure && (
        <Notice
          icon={CalendarOff}
          title={closure.reason}
          message={text.areaClosure(
            formatNearbyTime(closure.startsAt, now),
            formatNearbyTime(closure.endsAt, now),
          )}
        />
      )}
    </>
  );
}
