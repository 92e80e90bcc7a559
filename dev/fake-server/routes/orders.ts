import type { FakeServer } from '../FakeServer';

export function registerOrdersRoutes(_server: FakeServer): void {}
