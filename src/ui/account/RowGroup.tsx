import type { PropsWithChildren } from 'react';

import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { Column } from '@/ui/components/Layout';
import { SPACING } from '@/ui/theme/tokens';

/** A card of rows under a label. */
export function RowGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column gap="sm" style={{ marginTop: SPACING.xs }}>
      <GroupLabel>{label}</GroupLabel>
      <RowCard>{children}</RowCard>
    </Column>
  );
}
