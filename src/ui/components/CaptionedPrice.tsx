import { formatRupees } from '@/core/money';
import { Typography } from '@/ui/components/Typography';

/** A price under its qualifier, such as "from", for the end of a row. */
export function CaptionedPrice({ caption, pricePaise }: { caption: string; pricePaise: number }) {
  return (
    <>
      <Typography variant="caption" color="textSecondary">
        {caption}
      </Typography>
      <Typography variant="amount">{formatRupees(pricePaise)}</Typography>
    </>
  );
}
