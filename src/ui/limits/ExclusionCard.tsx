import CirclePause from 'lucide-react-native/icons/circle-pause';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';

import { getExclusionEnd } from '@/core/wallet';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/i18n/format';
import { limitsText as text } from '@/i18n/limits';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { ExclusionSheet } from '@/ui/limits/ExclusionSheet';
import { LimitCard, type LimitSectionProps } from '@/ui/limits/LimitCard';

export function ExclusionCard({ limits, disabledReason }: LimitSectionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const excludedUntil = getExclusionEnd(limits, useNow());
  return (
    <LimitCard icon={CirclePause} title={text.breakTitle} subtitle={text.breakSubtitle}>
      {excludedUntil && (
        <Notice
          tone="success"
          icon={Heart}
          title={text.activeBreakTitle}
          message={text.activeBreakMessage(formatDateTime(excludedUntil))}
        />
      )}
      <Typography variant="detail" color="textSecondary">
        {text.breakEffects}
      </Typography>
      <Button
        label={excludedUntil ? text.extendBreak : text.chooseBreak}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
        disabledReason={disabledReason}
      />
      {isSheetOpen && (
        <ExclusionSheet excludedUntil={excludedUntil} onClose={() => setIsSheetOpen(false)} />
      )}
    </LimitCard>
  );
}
