import type { FakeServer } from '../FakeServer';

export function registerAdminRoutes(_server: FakeServer): void {}
