import { formatRupees } from '@/core/money';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Typography } from '@/ui/components/Typography';

interface AmountCardProps {
  label: string;
  amountPaise: number;
  detail?: string;
}

export function AmountCard({ label, amountPaise, detail }: AmountCardProps) {
  return (
    <GradientSurface gradient="brand">
      <Typography variant="detail" color="onFeatureSecondary">
        {label}
      </Typography>
      <Typography
        variant="amountDisplay"
        color="onFeature"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(amountPaise)}
      </Typography>
      {detail ? (
        <Typography variant="detail" color="onFeatureSecondary">
          {detail}
        </Typography>
      ) : null}
    </GradientSurface>
  );
}
