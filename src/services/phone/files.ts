import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilesService, PickResult, TextFile } from '../files';

const EXPORT_DIRECTORY_NAME = 'exports';

async function pickTextFile(maxBytes: number): Promise<PickResult> {
  // Android's providers report varying MIME types for .ics and .json, so a filter would hide files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) {
    return { status: 'canceled' };
  }
  const cachedCopy = new File(asset.uri);
  try {
    // `asset.size` is absent for some Android providers.
    return cachedCopy.size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', file: { name: asset.name, text: await cachedCopy.text() } };
  } finally {
    cachedCopy.delete();
  }
}

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

async function shareTextFile({ name, text }: TextFile, mimeType: string): Promise<void> {
  // The target app can still be reading when `shareAsync` resolves, so a file is deleted only by
  // the next export or the next launch.
  deleteSharedFile();
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function createPhoneFiles(): FilesService {
  return { pickTextFile, shareTextFile, deleteSharedFile };
}
