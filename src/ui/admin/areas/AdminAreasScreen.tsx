import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import type { AdminAreaView } from '@/api/schema';
import { useAdminAreas } from '@/hooks/admin/useAdminAreas';
import { useNow } from '@/hooks/useNow';
import { areaText as text } from '@/i18n/admin/areas';
import { formatDay, joinDetails } from '@/i18n/format';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

function AreaRow({ area }: { area: AdminAreaView }) {
  const now = useNow();
  const [closure] = area.closures;
  return (
    <ListRow
      title={area.name}
      subtitle={joinDetails(text.storeCount(area.storeCount), text.ageLimit(area.minAge))}
      trailing={area.active ? <Badge label={text.on} tone="success" /> : <Badge label={text.off} />}
      onPress={() => router.push(`/admin/area/${area.id}`)}
    >
      {closure && (
        <Typography variant="detail" color="warning">
          {joinDetails(
            Date.parse(closure.startsAt) <= now ? text.closedNow : formatDay(closure.startsAt),
            closure.reason,
          )}
        </Typography>
      )}
    </ListRow>
  );
}

export function AdminAreasScreen() {
  return (
    <Screen title={text.title}>
      <QueryList
        query={useAdminAreas()}
        getItems={(areas) => [...areas].sort((a, b) => a.state.localeCompare(b.state))}
        getKey={(area) => area.id}
        getGroup={(area) => area.state}
        renderRow={(area) => <AreaRow area={area} />}
        empty={<MessageView icon={MapPinned} title={text.emptyTitle} />}
      />
    </Screen>
  );
}
