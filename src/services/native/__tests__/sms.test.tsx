import { AvasOtpAutofill } from '@avasapp/react-native-otp-autofill';
import { render } from '@testing-library/react-native';

import { ServicesProvider } from '@/providers/ServicesProvider';
import { createServices } from '@/services/createServices';
import { smsAdapter } from '@/services/native/sms';
import { createTestPhone } from '@/testing/createTestPhone';
import { fillField } from '@/testing/interactions';
import { OneTimeCodeField } from '@/ui/forms/OneTimeCodeField';

jest.mock('@avasapp/react-native-otp-autofill', () => ({
  AvasOtpAutofill: {
    addListener: jest.fn(),
    startOtpListener: jest.fn(),
    stopSmsRetriever: jest.fn(),
  },
}));

const PHONE = '+919876543210';
const library = jest.mocked(AvasOtpAutofill);
const removeListener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  library.addListener.mockReturnValue({ remove: removeListener });
  library.startOtpListener.mockResolvedValue(true);
  library.stopSmsRetriever.mockResolvedValue('SMS Retriever stopped');
});

it('reports the text of a received SMS', () => {
  const onMessage = jest.fn();
  smsAdapter.listen(PHONE, onMessage);
  const [eventName, emitEvent] = library.addListener.mock.lastCall;

  emitEvent({ message: '042917 is your code', otp: '042917' });

  expect(eventName).toBe('onSmsReceived');
  expect(onMessage).toHaveBeenCalledWith('042917 is your code');
});

it('stops the retriever when it is unsubscribed', () => {
  smsAdapter.listen(PHONE, jest.fn())();

  expect(removeListener).toHaveBeenCalled();
  expect(library.stopSmsRetriever).toHaveBeenCalled();
});

it('leaves typing working when the retriever cannot start', async () => {
  library.startOtpListener.mockRejectedValue(new Error('Failed to start SMS Retriever'));
  const services = await createServices({ ...createTestPhone().adapters, sms: smsAdapter });
  const onChange = jest.fn();
  render(
    <ServicesProvider services={services}>
      <OneTimeCodeField
        phone={PHONE}
        sentAt={Date.now()}
        onChange={onChange}
        onResend={jest.fn()}
        isResending={false}
      />
    </ServicesProvider>,
  );

  await fillField('6-digit code', '042917');

  expect(onChange).toHaveBeenCalledWith('042917');
});
