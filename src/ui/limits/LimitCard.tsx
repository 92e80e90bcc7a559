import type { PropsWithChildren } from 'react';

import type { SpendingLimitsView } from '@/api/schema';
import { RowCard } from '@/ui/components/Card';
import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';

export interface LimitSectionProps {
  limits: SpendingLimitsView;
  disabledReason: string | undefined;
}

interface LimitCardProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  subtitle: string;
}

export function LimitCard({ icon, title, subtitle, children }: LimitCardProps) {
  return (
    <RowCard>
      <ListRow title={title} subtitle={subtitle} leading={<IconCircle icon={icon} />} />
      <Column gap="md" padding="lg">
        {children}
      </Column>
    </RowCard>
  );
}
