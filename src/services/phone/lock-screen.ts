import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Dimensions } from 'react-native';

import type { Size } from '../../domain/wallpaper';
import type { LockScreenService } from '../lock-screen';
import { passImageAsFile } from './temporary-image';

/** `LockScreenModule.kt` in `modules/prayer-calendar`. */
interface LockScreenModule {
  setWallpaperAsync: (fileUri: string) => Promise<void>;
}

// `GetWallpaperIntent.swift` reads this directory. The system can empty the cache, so it is in
// Documents, which the app excludes from cloud backups.
const DIRECTORY_NAME = 'wallpapers';
const EXTENSION = '.png';
const INCOMPLETE_IMAGE_NAME = 'incomplete';

function getImageFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name + EXTENSION);
}

function getPixelSize(): Size {
  const { width, height, scale } = Dimensions.get('screen');
  return {
    width: Math.round(Math.min(width, height) * scale),
    height: Math.round(Math.max(width, height) * scale),
  };
}

function listImageNames(): string[] {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  return (directory.exists ? directory.list() : [])
    .filter(({ name }) => name.endsWith(EXTENSION))
    .map(({ name }) => name.slice(0, -EXTENSION.length));
}

async function writeImage(name: string, png: Uint8Array): Promise<void> {
  const file = getImageFile(INCOMPLETE_IMAGE_NAME);
  file.create({ intermediates: true, overwrite: true });
  file.write(png);
  await file.move(getImageFile(name), { overwrite: true });
}

async function setWallpaper(fileUri: string): Promise<void> {
  await requireNativeModule<LockScreenModule>('LockScreen').setWallpaperAsync(fileUri);
}

export function createPhoneLockScreen(): LockScreenService {
  return {
    getPixelSize,
    listImageNames,
    writeImage,
    deleteImage: (name) => getImageFile(name).delete(),
    applyImage: (png) => passImageAsFile(png, setWallpaper),
    applyStoredImage: (name) => setWallpaper(getImageFile(name).uri),
  };
}
