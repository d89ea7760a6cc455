import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../camera';

function CameraPreview({ onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createPhoneCamera(): CameraService {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    Preview: CameraPreview,
  };
}
