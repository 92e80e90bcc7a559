import { commonText } from '@/i18n/common';
import { Typography } from '@/ui/components/Typography';

export function HealthWarning() {
  return (
    <Typography
      variant="caption"
      color="textSecondary"
      align="center"
      style={{ maxWidth: 280, alignSelf: 'center' }}
    >
      {commonText.healthWarning}
    </Typography>
  );
}
