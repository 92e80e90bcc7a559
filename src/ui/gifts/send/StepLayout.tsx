import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { sendGiftText as text } from '@/i18n/gifts';
import { Row } from '@/ui/components/Layout';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import type { GiftDraft } from '@/ui/gifts/send/useGiftDraft';
import type { GiftSteps } from '@/ui/gifts/send/useGiftSteps';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export interface StepProps {
  draft: GiftDraft;
  steps: GiftSteps;
}

interface StepLayoutProps extends PropsWithChildren {
  steps: GiftSteps;
  footer?: ReactNode;
}

export function StepTitle({ children }: { children: string }) {
  return (
    <Typography variant="title" maxFontSizeMultiplier={1.4} aria-live="polite">
      {children}
    </Typography>
  );
}

/** The screen of one step, under a bar that shows the progress. */
export function StepLayout({ steps, footer, children }: StepLayoutProps) {
  const { colors } = useTheme();
  return (
    <Screen title={text.title} footer={footer}>
      <Row
        gap="xs"
        accessible
        aria-label={text.progress(steps.index + 1, steps.count)}
        style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}
      >
        {Array.from({ length: steps.count }, (_, index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: 4,
              borderRadius: RADIUS.pill,
              backgroundColor: index <= steps.index ? colors.primary : colors.border,
            }}
          />
        ))}
      </Row>
      {children}
    </Screen>
  );
}
