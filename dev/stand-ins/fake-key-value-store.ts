import type { KeyValueStore } from '../../src/services';

export class FakeKeyValueStore implements KeyValueStore {
  /** The preview replaces it with `localStorage`, which has the same property access. */
  values: Record<string, string | undefined> = {};
  isDiskFull = false;

  getString = (key: string): string | undefined => this.values[key];

  setString = (key: string, value: string): void => {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC while writing the key "${key}"`);
    }
    this.values[key] = value;
  };
}
