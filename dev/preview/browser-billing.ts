import type { FakeServices } from '../stand-ins';

export function connectBrowserBilling(services: FakeServices): void {}
