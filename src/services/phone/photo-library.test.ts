import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { fileContents } from '../../../test/support/file-system-mock';
import { createPhonePhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../test/support/file-system-mock').fileSystemMock,
);

const PNG = Uint8Array.of(1, 2, 3);

const service = createPhonePhotoLibrary();

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  fileContents.clear();
  Asset.create.mockReset().mockImplementation(async (fileUri) => fileContents.get(fileUri));
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
});

it('asks only for permission to add', async () => {
  setPlatform('ios', '18.0');

  await service.requestAddPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it.each([
  ['ios', '18.0'],
  ['android', 29],
])('reports a denial on %s %s', async (name, version) => {
  setPlatform(name, version);

  expect(await service.requestAddPermission()).toBe(false);
});

it('needs no permission on Android 11', async () => {
  setPlatform('android', 30);

  expect(await service.requestAddPermission()).toBe(true);
});

it('creates the asset from a file that holds the image', async () => {
  await service.addImage(PNG);

  expect(await Asset.create.mock.results[0].value).toBe(PNG);
});

it('leaves no file behind', async () => {
  await service.addImage(PNG);

  expect(fileContents.size).toBe(0);
});

it('rejects if the asset cannot be created', async () => {
  Asset.create.mockRejectedValue(new Error('PHPhotosErrorNotEnoughSpace'));

  await expect(service.addImage(PNG)).rejects.toThrow('PHPhotosErrorNotEnoughSpace');
});
