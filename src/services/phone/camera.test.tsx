import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { createPhoneCamera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const { Preview, requestPermission } = createPhoneCamera();

it.each([true, false])('resolves to granted = %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await requestPermission()).toBe(granted);
});

it('shows the back camera', () => {
  render(<Preview onError={jest.fn()} />);

  expect(screen.root).toHaveProp('facing', 'back');
});

it('reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<Preview onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'No back camera' });

  expect(onError).toHaveBeenCalledWith(new Error('No back camera'));
});
