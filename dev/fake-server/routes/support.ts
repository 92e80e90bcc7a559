import type { FakeServer } from '../FakeServer';

export function registerSupportRoutes(_server: FakeServer): void {}
