import { Column } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';

export function DetailHeading({ title, details }: { title: string; details: string[] }) {
  return (
    <Column gap="xs">
      <Typography variant="title">{title}</Typography>
      {details.filter(Boolean).map((detail) => (
        <Typography key={detail} variant="detail" color="textSecondary">
          {detail}
        </Typography>
      ))}
    </Column>
  );
}
