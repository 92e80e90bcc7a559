import { zodResolver } from '@hookform/resolvers/zod';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/ApiError';
import { formatPhone } from '@/core/phone';
import { useAgeBlock } from '@/hooks/useAgeGate';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useArea } from '@/hooks/useAreas';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/useSignIn';
import { useStoredValue } from '@/hooks/useStoredValue';
import { commonText } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';
import { onboardingText } from '@/i18n/onboarding';
import { CONFIRMED_DOB } from '@/services/session';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { phoneSchema } from '@/ui/forms/fieldSchemas';
import { PhoneField } from '@/ui/forms/FormField';
import { ONE_TIME_CODE_LENGTH, OneTimeCodeField } from '@/ui/forms/OneTimeCodeField';

const text = onboardingText.signIn;
const phoneFormSchema = z.object({ phone: phoneSchema });

interface StepFrameProps extends PropsWithChildren {
  title: string;
  message: string;
  footer: ReactNode;
  onBack: () => void;
}

function StepFrame({ title, message, footer, onBack, children }: StepFrameProps) {
  useAndroidBackButton(onBack);
  return (
    <Screen footer={footer}>
      <Row padding="xs">
        <IconButton icon={ChevronLeft} label={commonText.back} onPress={onBack} />
      </Row>
      <ScrollContent>
        <Column gap="sm">
          <Typography variant="display">{title}</Typography>
          <Typography color="textSecondary">{message}</Typography>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

interface CodeStepProps {
  phone: string;
  firstSentAt: number;
  dob: string;
  onBack: () => void;
}

function CodeStep({ phone, firstSentAt, dob, onBack }: CodeStepProps) {
  const area = useArea();
  const [, setAgeBlock] = useAgeBlock();
  const resend = useRequestSignInCode();
  const verification = useVerifySignInCode();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(firstSentAt);
  const error = verification.error ?? resend.error;

  function storeAgeBlock(error: Error): void {
    if (!hasErrorCode(error, 'age_blocked') || !error.problem?.retryAt) return;
    const minAge = error.problem.minAge ?? area.minAge;
    void setAgeBlock({ minAge, areaName: area.name, endsAt: Date.parse(error.problem.retryAt) });
  }

  function verifyCode(fullCode: string): void {
    resend.reset();
    verification.mutate(
      { phone, code: fullCode, dob, areaId: area.id },
      { onError: storeAgeBlock },
    );
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (verification.isPending) return;
    if (newCode.length === ONE_TIME_CODE_LENGTH) verifyCode(newCode);
    else verification.reset();
  }

  return (
    <StepFrame
      title={text.codeTitle}
      message={text.codeMessage(formatPhone(phone))}
      onBack={onBack}
      footer={
        <Button
          label={text.verify}
          isDisabled={code.length < ONE_TIME_CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <OneTimeCodeField
        phone={phone}
        sentAt={sentAt}
        onChange={changeCode}
        onResend={() => resend.mutate(phone, { onSuccess: (result) => setSentAt(result.sentAt) })}
        isResending={resend.isPending}
        error={error ? getErrorText(error) : undefined}
      />
    </StepFrame>
  );
}

export function SignInScreen() {
  const [dob, setConfirmedDob] = useStoredValue(CONFIRMED_DOB);
  const codeRequest = useRequestSignInCode();
  const form = useForm({ resolver: zodResolver(phoneFormSchema), defaultValues: { phone: '' } });
  const submitPhone = form.handleSubmit(({ phone }) => codeRequest.mutate(phone));

  if (codeRequest.data && dob) {
    const { phone, sentAt } = codeRequest.data;
    return <CodeStep phone={phone} firstSentAt={sentAt} dob={dob} onBack={codeRequest.reset} />;
  }
  return (
    <StepFrame
      title={text.title}
      message={text.message}
      onBack={() => setConfirmedDob(null)}
      footer={<Button label={text.sendCode} isBusy={codeRequest.isPending} onPress={submitPhone} />}
    >
      <PhoneField
        control={form.control}
        name="phone"
        label={text.phoneLabel}
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitPhone}
      />
      <ErrorNotice error={codeRequest.error} />
    </StepFrame>
  );
}
