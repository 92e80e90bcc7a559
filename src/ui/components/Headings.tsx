import type { ReactNode } from 'react';

import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { TOUCH_TARGET } from '@/ui/theme/tokens';

interface PageTitleProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The large title of a tab, which scrolls with its content. */
export function PageTitle({ title, overline, actions }: PageTitleProps) {
  return (
    <Row gap="sm" style={{ minHeight: TOUCH_TARGET }}>
      <Column grow>
        {overline ? (
          <Typography variant="detail" color="textSecondary" numberOfLines={2}>
            {overline}
          </Typography>
        ) : null}
        <Typography variant="display" maxFontSizeMultiplier={1.4}>
          {title}
        </Typography>
      </Column>
      {actions}
    </Row>
  );
}

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Typography variant="heading">{title}</Typography>
      {detail ? (
        <Typography variant="detail" color="textSecondary">
          {detail}
        </Typography>
      ) : null}
    </Row>
  );
}

/** The small label above a card, such as a day. */
export function GroupLabel({ children }: { children: string }) {
  return (
    <Typography role="heading" variant="detailStrong" color="textSecondary">
      {children}
    </Typography>
  );
}
