import type { FakeServer } from '../FakeServer';

export function registerDiscoveryRoutes(_server: FakeServer): void {}
