import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import type { AreaView } from '@/api/schema';
import { computeAge } from '@/core/age';
import { useAreas } from '@/hooks/useAreas';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { joinDetails } from '@/i18n/format';
import { sendGiftText as text } from '@/i18n/gifts';
import { Badge } from '@/ui/components/Badge';
import { RowCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Sheet } from '@/ui/components/Sheet';
import type { GiftDraft } from '@/ui/gifts/send/useGiftDraft';

/** The area in which the gift is collected; it does not change the area that the sender browses. */
export function AreaChoice({ draft }: { draft: GiftDraft }) {
  const areas = useAreas();
  const senderAge = computeAge(useUser().dob, useNow());
  const [isOpen, setIsOpen] = useState(false);

  function selectArea(area: AreaView): void {
    draft.update({ area, storeId: undefined });
    setIsOpen(false);
  }

  function renderArea(area: AreaView) {
    const isAllowed = senderAge >= area.minAge;
    return (
      <ListRow
        key={area.id}
        title={area.name}
        titleColor={isAllowed ? 'textPrimary' : 'textSecondary'}
        subtitle={
          isAllowed
            ? joinDetails(area.state, text.area.minAge(area.minAge))
            : text.area.tooYoung(area.minAge)
        }
        trailing={area.id === draft.area.id && <Badge tone="success" label={text.selected} />}
        onPress={isAllowed ? () => selectArea(area) : undefined}
      />
    );
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon={MapPin}
        title={text.area.label(draft.area.name)}
        actionLabel={text.change}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={text.area.title} onClose={() => setIsOpen(false)}>
          <QueryView query={areas}>
            {(items) => <RowCard>{items.filter((area) => area.active).map(renderArea)}</RowCard>}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
