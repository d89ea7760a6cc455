import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createScenarioServices } from '../../dev/scenarios/scenario';
import { createAppRuntime } from '../../src/runtime/create-app-runtime';

const appStateListeners = new Set();
const runtimes = [];

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  runtimes.splice(0).forEach((runtime) => runtime.dispose());
});

/** Starts the app's runtime on `services`, and disposes of it after the test. */
export function startRuntime(services) {
  const runtime = createAppRuntime(services);
  runtimes.push(runtime);
  return runtime;
}

export function startScenarioRuntime(scenario = {}) {
  return startRuntime(createScenarioServices(scenario));
}

export async function setAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  });
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}
