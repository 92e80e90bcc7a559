/**
 * `npm run dev`: the backend, Metro for a phone's development build, and the browser preview.
 * Set API_HOST to this computer's address on the local network to reach the API from a phone.
 */
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const PYTHON_PATH = 'server/.venv/bin/python';

const {
  API_HOST = '127.0.0.1',
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
} = process.env;

if (!existsSync(PYTHON_PATH)) {
  console.error(`${PYTHON_PATH} is missing. Install the server's packages as README.md describes.`);
  process.exit(1);
}

const apiUrl = `http://${API_HOST}:${API_PORT}`;
const env = { EXPO_PUBLIC_API_URL: apiUrl };

console.log(`Browser preview    http://localhost:${PREVIEW_PORT}`);
console.log(`Development build  http://${API_HOST}:${METRO_PORT}`);
console.log(`API                ${apiUrl}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: `${PYTHON_PATH} -m dev.server` },
    { name: 'metro', command: `expo start --dev-client --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev --web --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['green', 'yellow', 'cyan'] },
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
