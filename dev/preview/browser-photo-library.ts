import type { FakeServices } from '../stand-ins';

export function connectBrowserPhotoLibrary(services: FakeServices): void {}
