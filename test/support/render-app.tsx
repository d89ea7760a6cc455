import './stable-shared-values';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createScenarioServices } from '../../dev/scenarios/scenario';
import { AppProviders } from '../../src/runtime/app-providers';
import { startRuntime } from './runtime';

/** Renders the real routes on `services`. Returns the runtime. */
export async function launchApp(services, initialUrl = '/') {
  const runtime = startRuntime(services);
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return runtime;
}

/** Renders the real routes on a simulated phone in the state of `scenario`. Returns the runtime. */
export function renderApp(scenario = {}) {
  return launchApp(createScenarioServices(scenario), scenario.path);
}

/** Closes the app and launches it again on the same simulated phone. */
export function restartApp(runtime, initialUrl) {
  screen.unmount();
  runtime.dispose();
  return launchApp(runtime.services, initialUrl);
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Moves the phone's clock and runs the timers that fall due. */
export async function advanceTime({ services: { clock } }, durationMs) {
  clock.fixedInstant = new Date(clock.getNow().getTime() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
