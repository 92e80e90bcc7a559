import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Power from 'lucide-react-native/icons/power';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { AdminAreaView, ClosureView } from '@/api/schema';
import { useAdminAreas, useEndClosure, useUpdateArea } from '@/hooks/admin/useAdminAreas';
import { areaText as text } from '@/i18n/admin/areas';
import { auditText } from '@/i18n/admin/overview';
import { joinDetails } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { AreaLoader } from '@/ui/admin/areas/AreaLoader';
import { MinAgeSheet } from '@/ui/admin/areas/MinAgeSheet';
import { DetailHeading } from '@/ui/admin/shared/DetailHeading';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { ListRow } from '@/ui/components/ListRow';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { StaleNotice } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { Typography } from '@/ui/components/Typography';

function AreaSettings({ area }: { area: AdminAreaView }) {
  const { confirmAction } = usePrompts();
  const updateArea = useUpdateArea(area.id);
  const [isEditingAge, setIsEditingAge] = useState(false);

  async function setActive(active: boolean): Promise<void> {
    const createRequest = active ? text.confirmTurnOn : text.confirmTurnOff;
    if (await confirmAction(createRequest(area.name))) updateArea.mutate({ active });
  }

  return (
    <>
      <ErrorNotice error={updateArea.error} />
      <RowCard>
        <SwitchRow
          leading={<IconCircle icon={Power} />}
          title={text.active}
          subtitle={area.active ? text.activeDetail : text.inactiveDetail}
          value={area.active}
          isDisabled={updateArea.isPending}
          onChange={setActive}
        />
        <IconRow
          icon={IdCard}
          title={text.minAge}
          subtitle={text.ageLimit(area.minAge)}
          onPress={() => setIsEditingAge(true)}
        />
        <IconRow
          icon={ScrollText}
          title={auditText.history}
          onPress={() => router.push(`/admin/audit?targetId=${area.id}`)}
        />
      </RowCard>
      {isEditingAge && <MinAgeSheet area={area} onClose={() => setIsEditingAge(false)} />}
    </>
  );
}

function AreaClosures({ area }: { area: AdminAreaView }) {
  const { confirmAction } = usePrompts();
  const endClosure = useEndClosure(area.id);

  async function removeClosure({ id, reason }: ClosureView): Promise<void> {
    if (await confirmAction(text.confirmEndClosure(reason))) endClosure.mutate(id);
  }

  if (area.closures.length === 0) {
    return <Notice tone="neutral" icon={CalendarOff} title={text.noClosures} />;
  }
  return (
    <>
      <ErrorNotice error={endClosure.error} />
      <RowCard>
        {area.closures.map((closure) => (
          <ListRow
            key={closure.id}
            leading={<IconCircle icon={CalendarOff} color="warning" background="warningSurface" />}
            title={closure.reason}
            action={
              <IconButton
                icon={Trash}
                color="error"
                label={text.endClosure(closure.reason)}
                isDisabled={endClosure.isPending}
                onPress={() => removeClosure(closure)}
              />
            }
          >
            <Typography variant="detail" color="textSecondary">
              {text.period(closure)}
            </Typography>
          </ListRow>
        ))}
      </RowCard>
    </>
  );
}

export function AreaScreen({ areaId }: { areaId: string }) {
  const areasQuery = useAdminAreas();
  const addButton = (
    <Button label={text.addClosure} onPress={() => router.push(`/admin/area/${areaId}/closure`)} />
  );
  return (
    <AreaLoader areaId={areaId} title={text.detailTitle}>
      {(area) => (
        <Screen title={text.detailTitle} footer={addButton}>
          <ScrollContent>
            <StaleNotice query={areasQuery} />
            <DetailHeading
              title={area.name}
              details={[
                joinDetails(
                  area.state,
                  text.retailers[area.retailerType],
                  text.storeCount(area.storeCount),
                ),
              ]}
            />
            <AreaSettings area={area} />
            <SectionHeading title={text.closures} />
            <AreaClosures area={area} />
          </ScrollContent>
        </Screen>
      )}
    </AreaLoader>
  );
}
