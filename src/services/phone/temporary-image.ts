import { File, Paths } from 'expo-file-system';

/** Passes `png` to a native API that takes a file. The file is deleted once `readFile` settles. */
export async function passImageAsFile(
  png: Uint8Array,
  readFile: (fileUri: string) => Promise<unknown>,
): Promise<void> {
  const file = new File(Paths.cache, 'prayer-wallpaper.png');
  file.create({ overwrite: true });
  try {
    file.write(png);
    await readFile(file.uri);
  } finally {
    file.delete();
  }
}
