import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';

import type { AreaView } from '@/api/schema';
import { computeAge } from '@/core/age';
import { useAreaDetection } from '@/hooks/useAreaDetection';
import { SELECTED_AREA, useAreas } from '@/hooks/useAreas';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useOptionalUser } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { commonText } from '@/i18n/common';
import { joinDetails } from '@/i18n/format';
import { onboardingText } from '@/i18n/onboarding';
import { usePrompts } from '@/providers/PromptsContext';
import { useAdapters } from '@/providers/ServicesProvider';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';

const text = onboardingText.areas;

/** Why the list opened: the user is outside every active area, or could not be located. */
export type AreaListReason = 'inactive' | 'unknown';

/** The manual choice of an area, which is also the "expanding soon" screen. */
export function AreasScreen({ initialReason }: { initialReason?: AreaListReason }) {
  const { links } = useAdapters();
  const { showToast } = usePrompts();
  const areas = useAreas();
  const user = useOptionalUser();
  const now = useNow();
  const detection = useAreaDetection();
  const isLocationBlocked = usePermission('location').state === 'blocked';
  const [selectedArea, setSelectedArea] = useStoredValue(SELECTED_AREA);
  const [reason, setReason] = useState(initialReason);
  const activeAreas = areas.data?.filter((area) => area.active) ?? [];

  function selectArea(area: AreaView): void {
    detection.reset();
    if (user && computeAge(user.dob, now) < area.minAge) {
      return showToast(onboardingText.ageRequirement(area.minAge, area.name));
    }
    void setSelectedArea(area);
    navigateBack();
  }

  function detectArea(): void {
    detection.mutate(undefined, {
      onSuccess: ({ area, located }) =>
        area?.active ? selectArea(area) : setReason(located ? 'inactive' : 'unknown'),
    });
  }

  const expandingHeader = (
    <MessageView
      icon={MapPinned}
      tone="success"
      title={text.expandingTitle}
      message={text.expandingMessage}
    >
      <Button
        variant="secondary"
        icon={MessageSquare}
        label={text.requestCity}
        onPress={() => router.push('/feedback?topic=city')}
      />
    </MessageView>
  );

  const locationHeader = isLocationBlocked ? (
    <Notice
      tone="neutral"
      title={text.locationBlocked}
      actionLabel={commonText.openSettings}
      onPress={links.openSettings}
    />
  ) : (
    <>
      {reason === 'unknown' && <Notice tone="neutral" title={text.notLocated} />}
      <ErrorNotice error={detection.error} />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={onboardingText.location.useLocation}
        isBusy={detection.isPending}
        onPress={detectArea}
      />
    </>
  );

  return (
    <Screen title={text.title}>
      <QueryList
        query={areas}
        getItems={() => activeAreas}
        getKey={(area) => area.id}
        getGroup={() => text.activeAreas(activeAreas.length)}
        header={reason === 'inactive' ? expandingHeader : locationHeader}
        empty={<MessageView icon={MapPin} title={text.noneActive} />}
        placeholderLeadingSize={40}
        renderRow={(area) => (
          <ListRow
            leading={<IconCircle icon={MapPin} />}
            title={area.name}
            subtitle={joinDetails(area.state, text.minAge(area.minAge))}
            trailing={
              area.id === selectedArea?.id && <Badge tone="success" label={text.selected} />
            }
            onPress={() => selectArea(area)}
          />
        )}
      />
    </Screen>
  );
}
