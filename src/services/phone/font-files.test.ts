import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createPhoneFontFiles } from './font-files';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function setLocalUri(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

it('reads the bytes of the asset’s local file', async () => {
  const files = { 'file:///cache/quran.ttf': Uint8Array.of(0, 1, 0, 0) };
  File.mockImplementation((uri) => ({ bytes: async () => files[uri] }));
  setLocalUri('file:///cache/quran.ttf');

  const bytes = await createPhoneFontFiles().readFont('AmiriQuran');

  expect(bytes).toEqual(Uint8Array.of(0, 1, 0, 0));
});

it('rejects with the font’s name if the asset has no local file', async () => {
  setLocalUri(null);

  await expect(createPhoneFontFiles().readFont('AmiriQuran')).rejects.toThrow('"AmiriQuran"');
});
