import { AvasOtpAutofill } from '@avasapp/react-native-otp-autofill';

import type { SmsAdapter } from '@/services/adapters';

/** Android's SMS Retriever. On iOS the library does nothing, and the keyboard offers the code. */
export const smsAdapter: SmsAdapter = {
  listen(_phone, onMessage) {
    const subscription = AvasOtpAutofill.addListener('onSmsReceived', ({ message }) =>
      onMessage(message),
    );
    // It rejects on a phone without Google Play services; the user then types the code.
    AvasOtpAutofill.startOtpListener().catch(() => undefined);
    return () => {
      subscription.remove();
      AvasOtpAutofill.stopSmsRetriever().catch(() => undefined);
    };
  },
};
