import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, ScrollView } from 'react-native';

import { computeAge } from '@/core/age';
import { AGE_BLOCK_DURATION_MS, useAgeBlock } from '@/hooks/useAgeGate';
import { SELECTED_AREA, useAreas, type SelectedArea } from '@/hooks/useAreas';
import { useNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { commonText } from '@/i18n/common';
import { formatLongDate } from '@/i18n/format';
import { onboardingText } from '@/i18n/onboarding';
import { usePrompts } from '@/providers/PromptsContext';
import { CONFIRMED_DOB } from '@/services/session';
import { Button } from '@/ui/components/Button';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { Column, Row } from '@/ui/components/Layout';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { BirthDateFields, birthDateSchema, EMPTY_BIRTH_DATE } from '@/ui/forms/BirthDateFields';
import { LocationStep } from '@/ui/onboarding/LocationStep';
import { WelcomeHero } from '@/ui/onboarding/WelcomeHero';
import { SPACING } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/useTheme';

const text = onboardingText.birthDate;

function BirthDateStep({ area }: { area: SelectedArea }) {
  const { confirmAction } = usePrompts();
  const [, setAgeBlock] = useAgeBlock();
  const [, setConfirmedDob] = useStoredValue(CONFIRMED_DOB);
  const now = useNow();
  const isLargeText = useIsLargeText();
  const form = useForm({ resolver: zodResolver(birthDateSchema), defaultValues: EMPTY_BIRTH_DATE });

  async function submitDate({ dob }: { dob: string }): Promise<void> {
    const age = computeAge(dob, now);
    if (!(await confirmAction(text.confirm(formatLongDate(dob), age)))) return;
    if (age < area.minAge) {
      const endsAt = now + AGE_BLOCK_DURATION_MS;
      return setAgeBlock({ minAge: area.minAge, areaName: area.name, endsAt });
    }
    await setConfirmedDob(dob);
  }

  return (
    <Column gap="md">
      <Column>
        <Typography variant="heading">{text.title}</Typography>
        <Row justify="space-between" wrap={isLargeText}>
          <Typography variant="detail" color="textSecondary">
            {onboardingText.ageRequirement(area.minAge, area.name)}
          </Typography>
          <Button
            variant="text"
            isCompact
            label={text.changeArea}
            onPress={() => router.push('/areas')}
            style={isLargeText ? { marginStart: -SPACING.md } : { marginEnd: -SPACING.md }}
          />
        </Row>
        <BirthDateFields form={form} />
      </Column>
      <Button label={commonText.continue} onPress={form.handleSubmit(submitDate)} />
    </Column>
  );
}

/** The age and area gate. */
export function WelcomeScreen() {
  const scrollRef = useRef<ScrollView>(null);
  const [storedArea] = useStoredValue(SELECTED_AREA);
  // The stored copy can be older than an admin's change of the minimum age.
  const area = useAreas().data?.find(({ id }) => id === storedArea?.id) ?? storedArea;

  // The keyboard shrinks the view, and the form is at its end. iOS resizes the view before
  // `keyboardDidShow` and Android after it, so both events scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen isFullBleed>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={() => Keyboard.isVisible() && scrollRef.current?.scrollToEnd()}
      >
        <WelcomeHero />
        <Column gap="md" padding="lg">
          {area ? <BirthDateStep area={area} /> : <LocationStep />}
          <HealthWarning />
        </Column>
      </ScrollView>
    </Screen>
  );
}
