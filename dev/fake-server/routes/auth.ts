import type { UserView } from '@/api/schema';

import { createProblemResponse, type FakeServer } from '../FakeServer';
import { CHANDIGARH, CHENNAI, createPage, createTimestamp, VALID_CODE } from '../fixtures';

export function registerAuthRoutes(server: FakeServer, user: UserView): void {
  server.handle('get', '/areas', () => createPage([CHANDIGARH, CHENNAI]));
  server.handle('get', '/areas/resolve', ({ query }) =>
    query.has('lat') ? { area: CHENNAI, located: true } : { area: null, located: false },
  );
  server.handle('post', '/auth/request-code', () => ({
    resendAt: createTimestamp(30 / 3600),
    expiresAt: createTimestamp(10 / 60),
  }));
  server.handle('post', '/auth/verify', ({ body }) =>
    body.code === VALID_CODE
      ? { token: 'fake-token', user }
      : createProblemResponse(400, 'code_wrong', { remainingAttempts: 2 }),
  );
  server.handle('post', '/auth/sign-out', () => undefined);
  server.handle('get', '/me', () => user);
  server.handle('post', '/payment-attempts/settle', () => ({ resourceId: null }));
}
