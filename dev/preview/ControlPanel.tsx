import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { formatPhone } from '@/core/phone';
import { formatTime } from '@/i18n/format';

import { T_NAGAR, type DeviceState } from '../adapters/device';
import type { InboxMessage } from '../adapters/inboxSms';
import { getPreviewApiUrl } from '../adapters/previewAdapters';
import { previewDevice } from './previewDevice';

const REFRESH_INTERVAL_MS = 2_000;
const VISIBLE_MESSAGE_COUNT = 6;

const POINTS = {
  'T. Nagar, Chennai': T_NAGAR,
  'Gandhipuram, Coimbatore': { lat: 11.0168, lng: 76.9674 },
  'Panaji, Goa': { lat: 15.4989, lng: 73.8278 },
  'Sector 17, Chandigarh': { lat: 30.741, lng: 76.7822 },
  'Bengaluru (not served)': { lat: 12.9716, lng: 77.5946 },
  'Never answers': null,
};
const NETWORKS = {
  Online: 'online',
  Offline: 'offline',
  'API down': 'api-down',
  'Responses lost': 'responses-lost',
} as const;
const PERMISSIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Refused: 'denied',
  Blocked: 'blocked',
} as const;
const PROMPT_ANSWERS = { Allow: 'granted', Refuse: 'denied', Block: 'blocked' } as const;

function useDevList<Item>(path: string): Item[] {
  const { data } = useQuery({
    queryKey: [path],
    queryFn: async (): Promise<{ items: Item[] }> =>
      (await fetch(getPreviewApiUrl(previewDevice) + path)).json(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data?.items ?? [];
}

interface DeviceSelectProps<Key extends keyof DeviceState> {
  label: string;
  name: Key;
  options: Record<string, DeviceState[Key]>;
}

function DeviceSelect<Key extends keyof DeviceState>({
  label,
  name,
  options,
}: DeviceSelectProps<Key>) {
  const json = useStore(previewDevice, (state) => JSON.stringify(state[name]));
  return (
    <label>
      {label}
      <select
        value={json}
        onChange={(event) => previewDevice.setState({ [name]: JSON.parse(event.target.value) })}
      >
        {Object.entries(options).map(([text, value]) => (
          <option key={text} value={JSON.stringify(value)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function resetPhone(): void {
  localStorage.clear();
  location.assign('/?controls');
}

export function ControlPanel() {
  const { qrText, lastOpenedLink } = useStore(previewDevice);
  const logins = useDevList<{ label: string; phone: string }>('/dev/test-logins');
  const qrSamples = useDevList<{ label: string; text: string }>('/dev/qr-samples');
  const messages = useDevList<InboxMessage>('/dev/sms').slice(0, VISIBLE_MESSAGE_COUNT);
  const qrOptions = Object.fromEntries(qrSamples.map(({ label, text }) => [label, text]));

  return (
    <aside>
      <section>
        <h2>Test logins</h2>
        {logins.map(({ label, phone }) => (
          <p key={phone}>
            <b>{phone.replace('+91', '')}</b> {label}
          </p>
        ))}
        <small>Any other mobile number signs up. The code fills itself in.</small>
      </section>
      <section>
        <h2>Simulated phone</h2>
        <DeviceSelect label="Location" name="point" options={POINTS} />
        <DeviceSelect label="Network" name="network" options={NETWORKS} />
        <DeviceSelect label="Location access" name="locationPermission" options={PERMISSIONS} />
        <DeviceSelect label="Camera access" name="cameraPermission" options={PERMISSIONS} />
        <DeviceSelect label="Contacts access" name="contactsPermission" options={PERMISSIONS} />
        <DeviceSelect label="Answer to prompts" name="promptAnswer" options={PROMPT_ANSWERS} />
        <DeviceSelect label="Reads SMS codes" name="readsSms" options={{ Yes: true, No: false }} />
        {lastOpenedLink && <small>The app last opened {lastOpenedLink}</small>}
        <button onClick={resetPhone}>Reinstall the app</button>
      </section>
      <section>
        <h2>In front of the camera</h2>
        <DeviceSelect label="Sample" name="qrText" options={{ Nothing: null, ...qrOptions }} />
        <label>
          QR text
          <input
            value={qrText ?? ''}
            onChange={(event) => previewDevice.setState({ qrText: event.target.value || null })}
          />
        </label>
      </section>
      <section>
        <h2>SMS inbox</h2>
        {messages.length === 0 && <small>No messages yet.</small>}
        {messages.map(({ phone, text, receivedAt }) => (
          <p key={phone + receivedAt}>
            <small>
              {formatPhone(phone)} · {formatTime(receivedAt)}
            </small>
            <br />
            {text}
          </p>
        ))}
      </section>
    </aside>
  );
}
