import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../key-value-store';

export function createPhoneKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => {
      storage.set(key, value);
    },
  };
}
