import type { FakeServices } from '../stand-ins';

export function connectBrowserFiles(services: FakeServices): void {}
