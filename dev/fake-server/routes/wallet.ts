import type { FakeServer } from '../FakeServer';

export function registerWalletRoutes(_server: FakeServer): void {}
