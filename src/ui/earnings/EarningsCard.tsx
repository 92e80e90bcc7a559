import { formatRupees } from '@/core/money';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Typography } from '@/ui/components/Typography';

interface EarningsCardProps {
  label: string;
  amountPaise: number;
  detail: string;
}

export function EarningsCard({ label, amountPaise, detail }: EarningsCardProps) {
  return (
    <GradientSurface gradient="brand">
      <Typography variant="detail" color="onFeatureSecondary">
        {label}
      </Typography>
      <Typography variant="amountDisplay" color="onFeature" maxFontSizeMultiplier={1.2}>
        {formatRupees(amountPaise)}
      </Typography>
      <Typography variant="detail" color="onFeatureSecondary">
        {detail}
      </Typography>
    </GradientSurface>
  );
}
