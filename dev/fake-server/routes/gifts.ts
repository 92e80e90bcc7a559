import type { FakeServer } from '../FakeServer';

export function registerGiftsRoutes(_server: FakeServer): void {}
