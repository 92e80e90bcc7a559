import type { FakeServer } from '../FakeServer';

export function registerConsoleRoutes(_server: FakeServer): void {}
