import type { FakeServices } from '../stand-ins';

export function connectBrowserFeed(services: FakeServices): void {}
