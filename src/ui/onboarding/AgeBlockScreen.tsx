import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { AgeBlock } from '@/hooks/useAgeGate';
import { formatDateTime } from '@/i18n/format';
import { onboardingText } from '@/i18n/onboarding';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { Column } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';

const text = onboardingText.ageBlock;

export function AgeBlockScreen({ block }: { block: AgeBlock }) {
  return (
    <Screen>
      <ScrollContent>
        <Column justify="center" style={{ flexGrow: 1 }}>
          <MessageView
            icon={ShieldAlert}
            tone="warning"
            title={text.title}
            message={text.message(block.minAge, block.areaName)}
          >
            <Notice tone="neutral" title={text.retry(formatDateTime(block.endsAt))} />
          </MessageView>
        </Column>
        <HealthWarning />
      </ScrollContent>
    </Screen>
  );
}
