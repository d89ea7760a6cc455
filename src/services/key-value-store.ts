/** Synchronous persistent storage. A write throws if it fails. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
}
