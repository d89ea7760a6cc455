import type { FontFileName, FontFilesService } from '../../src/services';

export class FakeFontFiles implements FontFilesService {
  /** Reads the real files. The preview's entry and Jest's setup each assign their own. */
  static source: FontFilesService | null = null;

  isReadable = true;

  readFont = (name: FontFileName): Promise<Uint8Array> => {
    if (FakeFontFiles.source === null) {
      return Promise.reject(new Error('FakeFontFiles.source is null'));
    }
    return this.isReadable
      ? FakeFontFiles.source.readFont(name)
      : Promise.reject(new Error(`Simulated read failure of the font "${name}"`));
  };
}
