import type { FakeServices } from '../stand-ins';

export function connectBrowserDatabase(services: FakeServices): void {}
