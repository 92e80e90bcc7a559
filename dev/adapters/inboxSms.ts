import type { SmsAdapter } from '@/services/adapters';

import type { Device } from './device';

const POLL_INTERVAL_MS = 700;
/** The message can reach the inbox just before the app starts to listen. */
const MAX_MESSAGE_AGE_MS = 3_000;

export interface InboxMessage {
  phone: string;
  text: string;
  receivedAt: string;
}

/** Reads one message from the local SMTP inbox, as the SMS Retriever does from the phone. */
export function createInboxSmsStandIn(device: Device, apiUrl: string): SmsAdapter {
  const deliveredTexts = new Set<string>();
  return {
    listen(phone, onMessage) {
      const earliestTime = Date.now() - MAX_MESSAGE_AGE_MS;
      const timer = setInterval(async () => {
        if (!device.getState().readsSms) return;
        const response = await fetch(`${apiUrl}/dev/sms?phone=${encodeURIComponent(phone)}`);
        const { items }: { items: InboxMessage[] } = await response.json();
        const message = items.find(({ text }) => /^\d{6} /.test(text));
        if (!message || Date.parse(message.receivedAt) < earliestTime) return;
        if (deliveredTexts.has(message.text)) return;
        deliveredTexts.add(message.text);
        clearInterval(timer);
        onMessage(message.text);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
