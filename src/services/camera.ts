import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  /** Called if the camera cannot start, as when the phone has none. */
  onError: (error: Error) => void;
}

export interface CameraService {
  /** Prompts if the system still allows it. Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the back camera's picture. The camera runs only while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
