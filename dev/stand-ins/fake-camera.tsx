import { type ReactNode, useEffect } from 'react';

import type { CameraPreviewProps, CameraService } from '../../src/services';

function FakePreview({ camera, onError }: CameraPreviewProps & { camera: FakeCamera }): ReactNode {
  useEffect(() => camera.startSession(onError), [camera, onError]);
  return camera.picture;
}

export class FakeCamera implements CameraService {
  /** A pending promise stands for a prompt that is still open. */
  isGranted: boolean | Promise<boolean> = true;
  failsToStart = false;
  isRunning = false;
  permissionRequestCount = 0;
  /** The preview sets it to a drawn scene. */
  picture: ReactNode = null;

  requestPermission = (): Promise<boolean> => {
    this.permissionRequestCount += 1;
    return Promise.resolve(this.isGranted);
  };

  Preview = (props: CameraPreviewProps): ReactNode => <FakePreview camera={this} {...props} />;

  /** Returns the function that stops the session. */
  startSession(onError: CameraPreviewProps['onError']): () => void {
    if (this.failsToStart) {
      onError(new Error('The camera is in use by another app'));
    }
    this.isRunning = !this.failsToStart;
    return () => {
      this.isRunning = false;
    };
  }
}
