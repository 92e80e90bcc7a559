import type { ReactNode } from 'react';

import type { AdminAreaView } from '@/api/schema';
import { useAdminAreas } from '@/hooks/admin/useAdminAreas';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

interface AreaLoaderProps {
  areaId: string;
  title: string;
  children: (area: AdminAreaView) => ReactNode;
}

/** The API has no route for one area, so this takes it from the list. */
export function AreaLoader({ areaId, title, children }: AreaLoaderProps) {
  return (
    <ScreenLoader title={title} query={useAdminAreas()}>
      {(areas) => {
        const area = areas.find(({ id }) => id === areaId);
        return area ? children(area) : <NotFoundScreen />;
      }}
    </ScreenLoader>
  );
}
