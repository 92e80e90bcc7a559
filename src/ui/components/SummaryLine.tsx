import { Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import type { ColorName } from '@/ui/theme/tokens';

interface SummaryLineProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
}

/** A label and its value on one line, as on a bill. */
export function SummaryLine({ label, value, isEmphasized, color }: SummaryLineProps) {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Typography
        variant={isEmphasized ? 'heading' : 'detail'}
        role={undefined}
        color={color ?? (isEmphasized ? 'textPrimary' : 'textSecondary')}
      >
        {label}
      </Typography>
      <Typography variant={isEmphasized ? 'amountLarge' : 'amountLight'} color={color}>
        {value}
      </Typography>
    </Row>
  );
}
