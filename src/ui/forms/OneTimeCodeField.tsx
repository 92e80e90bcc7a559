import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { commonText } from '@/i18n/common';
import { useAdapters } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { TextField } from '@/ui/components/TextField';

export const ONE_TIME_CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

const text = commonText.oneTimeCode;

interface OneTimeCodeFieldProps {
  phone: string;
  /** When the latest code was requested, by the phone's clock. */
  sentAt: number;
  /** Digits that were entered before the field was last closed. */
  initialCode?: string;
  /** Called with the digits so far, typed, pasted or read from the SMS. */
  onChange: (code: string) => void;
  onResend: () => void;
  isResending: boolean;
  error?: string;
}

export function OneTimeCodeField({ phone, sentAt, onChange, ...props }: OneTimeCodeFieldProps) {
  const { sms } = useAdapters();
  const [code, setCode] = useState(props.initialCode ?? '');
  const elapsedMs = Math.max(0, useNow(1000) - sentAt);
  const secondsUntilResend = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);

  function changeCode(input: string): void {
    const digits = input.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
    setCode(digits);
    if (digits !== code) onChange(digits);
  }

  const readMessage = useEffectEvent((message: string) => {
    const [receivedCode] = /\b\d{6}\b/.exec(message) ?? [];
    if (receivedCode) changeCode(receivedCode);
  });
  // Android delivers one message per listener, so each resend needs a new one.
  useEffect(() => sms.listen(phone, (message) => readMessage(message)), [sms, phone, sentAt]);

  return (
    <Column gap="xs">
      <TextField
        label={text.label}
        value={code}
        onChangeText={changeCode}
        error={props.error}
        variant="title"
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        placeholder="••••••"
        style={{ letterSpacing: 10, textAlign: 'center', minHeight: 60 }}
      />
      <Button
        variant="text"
        isCompact
        label={secondsUntilResend > 0 ? text.resendIn(secondsUntilResend) : text.resend}
        isDisabled={secondsUntilResend > 0}
        isBusy={props.isResending}
        onPress={() => {
          changeCode('');
          props.onResend();
        }}
      />
    </Column>
  );
}
