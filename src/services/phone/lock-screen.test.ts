import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { Dimensions } from 'react-native';

import { fileContents } from '../../../test/support/file-system-mock';
import { createPhoneLockScreen } from './lock-screen';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../test/support/file-system-mock').fileSystemMock,
);

const IMAGE_URI = 'file:///documents/wallpapers/2027-01-18.png';
const OLD_PNG = Uint8Array.of(1);
const NEW_PNG = Uint8Array.of(2);

const service = createPhoneLockScreen();
const setWallpaperAsync = jest.fn();

beforeEach(() => {
  fileContents.clear();
  setWallpaperAsync.mockReset();
  requireNativeModule.mockImplementation((name) => ({ LockScreen: { setWallpaperAsync } })[name]);
});

it.each([
  [
    { width: 411.4286, height: 914.2857, scale: 2.625 },
    { width: 1080, height: 2400 },
  ],
  [
    { width: 1180, height: 820, scale: 2 },
    { width: 1640, height: 2360 },
  ],
])('converts the screen %j to portrait pixels', (screen, expectedSize) => {
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce(screen);

  expect(service.getPixelSize()).toEqual(expectedSize);
});

it('lists no image before the directory exists', () => {
  expect(service.listImageNames()).toEqual([]);
});

it('lists an image by the name it was written under', async () => {
  await service.writeImage('2027-01-18', NEW_PNG);

  expect(service.listImageNames()).toEqual(['2027-01-18']);
});

it('replaces the file that the App Intent reads', async () => {
  fileContents.set(IMAGE_URI, OLD_PNG);

  await service.writeImage('2027-01-18', NEW_PNG);

  expect([...fileContents]).toEqual([[IMAGE_URI, NEW_PNG]]);
});

it('keeps the previous image if a write fails', async () => {
  fileContents.set(IMAGE_URI, OLD_PNG);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(service.writeImage('2027-01-18', NEW_PNG)).rejects.toThrow('ENOSPC');
  expect(fileContents.get(IMAGE_URI)).toBe(OLD_PNG);
});

it('deletes an image', () => {
  fileContents.set(IMAGE_URI, OLD_PNG);

  service.deleteImage('2027-01-18');

  expect(fileContents.size).toBe(0);
});

it('passes the URI of a stored image to the native module', async () => {
  await service.applyStoredImage('2027-01-18');

  expect(setWallpaperAsync).toHaveBeenCalledWith(IMAGE_URI);
});

it('rejects and leaves no file if the native module fails', async () => {
  setWallpaperAsync.mockRejectedValue(new Error('setStream returned 0'));

  await expect(service.applyImage(NEW_PNG)).rejects.toThrow('setStream returned 0');
  expect(fileContents.size).toBe(0);
});
