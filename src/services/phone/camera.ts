import type { CameraService } from '../camera';

export function createPhoneCamera(): CameraService {
  return {};
}
