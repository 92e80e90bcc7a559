import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';

interface ExplanationRowProps {
  icon: IconComponent;
  title: string;
  text: string;
}

/** A row whose text is never truncated. */
export function ExplanationRow({ icon, title, text }: ExplanationRowProps) {
  return (
    <Column gap="sm" padding="lg">
      <Row gap="md">
        <IconCircle icon={icon} size={36} color="success" background="successSurface" />
        <Typography role="heading" variant="label">
          {title}
        </Typography>
      </Row>
      <Typography variant="detail" color="textSecondary">
        {text}
      </Typography>
    </Column>
  );
}
