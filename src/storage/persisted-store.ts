import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../services';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Returns false, and leaves the state unchanged, if the write fails. The user is then notified. */
  updateState: (changes: Partial<State>) => boolean;
}

export interface Persistence {
  keyValueStore: KeyValueStore;
  reportWriteFailure: (key: string, error: unknown) => void;
}

interface PersistedFormat<State> {
  key: string;
  version: number;
  /** Must accept `{}`: wrap each field in `v.fallback`, so that an invalid field resets no other. */
  schema: v.GenericSchema<unknown, State>;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), state: v.looseObject({}) }),
);

/** Returns a store that is kept under `format.key` as the JSON `{ version, state }`. */
export function createPersistedStore<State extends object>(
  { keyValueStore, reportWriteFailure }: Persistence,
  { key, version, schema }: PersistedFormat<State>,
): PersistedStore<State> {
  const envelope = v.safeParse(envelopeSchema, keyValueStore.getString(key));
  const initialState = v.parse(schema, envelope.success ? envelope.output.state : {});
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  return {
    ...readonlyStore,
    updateState: (changes) => {
      const state = { ...readonlyStore.getState(), ...changes };
      try {
        keyValueStore.setString(key, JSON.stringify({ version, state }));
      } catch (error) {
        reportWriteFailure(key, error);
        return false;
      }
      setState(state, true);
      return true;
    },
  };
}
