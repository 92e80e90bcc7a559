import { Stack } from 'expo-router';

import { useAgeBlock } from '@/hooks/useAgeGate';
import { useStoredValue } from '@/hooks/useStoredValue';
import { CONFIRMED_DOB } from '@/services/session';
import { useStackOptions } from '@/ui/components/navigators';
import { AgeBlockScreen } from '@/ui/onboarding/AgeBlockScreen';

export function SignedOutNavigator() {
  const [ageBlock] = useAgeBlock();
  const [dob] = useStoredValue(CONFIRMED_DOB);
  const screenOptions = useStackOptions();
  if (ageBlock) return <AgeBlockScreen block={ageBlock} />;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={dob === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={dob !== null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
