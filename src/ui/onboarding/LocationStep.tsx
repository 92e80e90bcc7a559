import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent } from 'react';

import { useAreaDetection } from '@/hooks/useAreaDetection';
import { SELECTED_AREA } from '@/hooks/useAreas';
import { usePermission } from '@/hooks/usePermission';
import { useStoredValue } from '@/hooks/useStoredValue';
import { onboardingText } from '@/i18n/onboarding';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';

const text = onboardingText.location;

/** Explains the location prompt. With the permission already given, it starts by itself. */
export function LocationStep() {
  const detection = useAreaDetection();
  const permission = usePermission('location');
  const [, setArea] = useStoredValue(SELECTED_AREA);

  function detectArea(): void {
    detection.mutate(undefined, {
      onSuccess({ area, located }) {
        if (area?.active) void setArea(area);
        else router.push(`/areas?reason=${located ? 'inactive' : 'unknown'}`);
      },
    });
  }

  function chooseArea(): void {
    // After a reset, a location that arrives late calls nothing.
    detection.reset();
    router.push('/areas');
  }

  const isPermissionKnown = permission.state !== undefined;
  const detectIfGranted = useEffectEvent(() => {
    if (permission.state === 'granted') detectArea();
  });
  useEffect(() => detectIfGranted(), [isPermissionKnown]);

  return (
    <Column gap="md">
      <Column gap="xs">
        <Typography variant="heading">{text.title}</Typography>
        <Typography color="textSecondary">{text.message}</Typography>
      </Column>
      <ErrorNotice error={detection.error} />
      <Button
        icon={LocateFixed}
        label={text.useLocation}
        isBusy={detection.isPending}
        onPress={detectArea}
      />
      <Button variant="secondary" label={text.chooseArea} onPress={chooseArea} />
    </Column>
  );
}
