import { AppState, type AppStateStatus } from 'react-native';

import { readPhoneTimeZone } from '../storage';
import type { RuntimeContext } from './runtime-context';

/** Copies the app state and the phone's zone into the device store. Returns the stop function. */
export function startDeviceSync({ services, stores }: RuntimeContext): () => void {
  function updateDeviceState(appState: AppStateStatus): void {
    stores.device.setState({
      timeZone: readPhoneTimeZone(services.device, stores.settings),
      // The app is still visible while iOS reports 'inactive', as under a permission prompt.
      isForeground: appState !== 'background',
    });
  }
  updateDeviceState(AppState.currentState);
  const subscription = AppState.addEventListener('change', updateDeviceState);
  return () => subscription.remove();
}
