import { shallow } from 'zustand/vanilla/shallow';

import { createExpansionContext, type ExpansionContext } from '../../domain/events';
import type { DeviceStore } from '../device-store';
import type { SettingsStore } from '../settings-store';

type ContextInputs = Parameters<typeof createExpansionContext>;

let cache: { inputs: ContextInputs; context: ExpansionContext } | null = null;

/** Returns the same context while its inputs are the same, so that all callers share its cache. */
export function getSharedExpansionContext(...inputs: ContextInputs): ExpansionContext {
  if (cache === null || !shallow(cache.inputs, inputs)) {
    cache = { inputs, context: createExpansionContext(...inputs) };
  }
  return cache.context;
}

/** Returns null until a location is saved. */
export function getExpansionContext(stores: {
  settings: SettingsStore;
  device: DeviceStore;
}): ExpansionContext | null {
  const { location, prayer } = stores.settings.getState();
  return location && getSharedExpansionContext(location, prayer, stores.device.getState().timeZone);
}
