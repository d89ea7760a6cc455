import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readDataPath } from './invalid-data-error';
import { type ClubRecord, CLUBS_FILE_NAME } from './read-clubs';

export const LOGOS_DIRECTORY_NAME = 'logos';

// Other files, such as Thumbs.db, are ignored.
const IMAGE_FILE_PATTERN = /\.(png|jpe?g|svg|webp|gif)$/i;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Every phone stores every logo.
const MAX_LOGO_BYTES = 100_000;

export function getLogoFileName(club: ClubRecord): string {
  return `${club.id}.png`;
}

function readLogo(filePath: string, clubs: ClubRecord[]): Buffer {
  if (!clubs.map(getLogoFileName).includes(path.basename(filePath))) {
    throw new Error(`Expected the name ID.png, with an id from ${CLUBS_FILE_NAME}`);
  }
  const content = readFileSync(filePath);
  if (content.indexOf(PNG_SIGNATURE) !== 0) {
    throw new Error('Expected a PNG image');
  }
  if (content.length > MAX_LOGO_BYTES) {
    throw new Error(`Expected at most ${MAX_LOGO_BYTES} bytes but received ${content.length}`);
  }
  return content;
}

/** Returns the content of each logo by its file name. */
export function readLogos(dataDirectory: string, clubs: ClubRecord[]): Map<string, Buffer> {
  const directory = path.join(dataDirectory, LOGOS_DIRECTORY_NAME);
  return new Map(
    readDataPath(directory, () => readdirSync(directory))
      .filter((fileName) => IMAGE_FILE_PATTERN.test(fileName))
      .map((fileName) => [
        fileName,
        readDataPath(path.join(directory, fileName), (filePath) => readLogo(filePath, clubs)),
      ]),
  );
}
