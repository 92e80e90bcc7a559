import { formatRupees } from '@/core/money';
import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { TONES, type Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';

interface AmountStatusProps {
  icon: IconComponent;
  tone: Tone;
  amountPaise: number;
  title: string;
  message?: string;
}

/** An amount and what became of it, at the top of a receipt or a top-up. */
export function AmountStatus({ icon, tone, amountPaise, title, message }: AmountStatusProps) {
  const { foreground, background } = TONES[tone];
  return (
    <Column gap="sm" padding="sm" align="center" aria-live="polite">
      <IconCircle icon={icon} size={64} color={foreground} background={background} />
      <Typography variant="amountDisplay" maxFontSizeMultiplier={1.2}>
        {formatRupees(amountPaise)}
      </Typography>
      <Column gap="xs">
        <Typography variant="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography variant="detail" color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </Column>
    </Column>
  );
}
