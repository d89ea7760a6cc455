import { diskFontFiles } from '../../../dev/stand-ins/disk-font-files';
import { loadFontProvider } from './font-provider';

it('registers a font under its file name', async () => {
  const provider = await loadFontProvider(diskFontFiles, ['PlexMedium']);

  expect(provider.getFamilyName(0)).toBe('PlexMedium');
});

it('rejects a file that is not a font', async () => {
  const fontFiles = { readFont: async () => Uint8Array.of(1, 2, 3) };

  await expect(loadFontProvider(fontFiles, ['AmiriQuran'])).rejects.toThrow('"AmiriQuran"');
});
