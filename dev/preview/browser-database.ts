import type { FakeServices } from '../stand-ins';

const STORAGE_KEY = 'organizer.db';

/** Keeps the SQLite file in `localStorage`, one character per byte. */
export function connectBrowserDatabase({ database, identifiers }: FakeServices): void {
  const storedText = localStorage.getItem(STORAGE_KEY);
  if (storedText !== null) {
    database.initialFileContent = Uint8Array.from(storedText, (byte) => byte.charCodeAt(0));
  }
  database.onCommit = (fileContent) => {
    const text = Array.from(fileContent, (byte) => String.fromCharCode(byte)).join('');
    try {
      localStorage.setItem(STORAGE_KEY, text);
    } catch (error) {
      console.warn(`The database of ${text.length} bytes will not survive a reload`, error);
    }
  };
  // The stand-in's sequence would restart after a reload and repeat a stored id.
  identifiers.createUuid = () => crypto.randomUUID();
}
