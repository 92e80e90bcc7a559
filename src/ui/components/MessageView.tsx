import type { PropsWithChildren } from 'react';

import { IconCircle, type IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { TONES, type Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';

interface MessageViewProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Exclude<Tone, 'neutral'>;
}

/** An empty, failed, refused or finished state. Its children are the next steps. */
export function MessageView({ icon, title, message, tone, children }: MessageViewProps) {
  return (
    <Column gap="md" style={{ paddingVertical: SPACING.xl }}>
      <IconCircle
        icon={icon}
        size={72}
        color={tone ? TONES[tone].foreground : 'textPrimary'}
        background={tone ? TONES[tone].background : 'border'}
      />
      <Column gap="sm">
        <Typography variant="title">{title}</Typography>
        {message ? <Typography color="textSecondary">{message}</Typography> : null}
      </Column>
      {children}
    </Column>
  );
}
