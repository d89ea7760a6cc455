import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildCompassScenario } from '../../../dev/scenarios/qibla';
import { advanceTime, renderApp } from '../../../test/support/render-app';

// Reanimated's mock has a constant sensor and runs no reaction.
function mockScreenRotation(interfaceOrientation) {
  Object.assign(jest.requireMock('react-native-reanimated'), {
    useAnimatedSensor: () => ({ sensor: { get: () => ({ interfaceOrientation }) } }),
    useAnimatedReaction: (readValue, handleValue) =>
      useEffect(() => handleValue(readValue(), null)),
  });
}

// The Qibla is at 244°. With the top edge on the left, the user faces 90° to the right of it.
it.each([
  [90, 154],
  [180, 64],
  [270, 334],
])(
  'faces the Qibla on a screen rotated by %d° with the top edge at %d°',
  async (rotationDegrees, headingDegrees) => {
    mockScreenRotation(rotationDegrees);

    const runtime = await renderApp(buildCompassScenario({ headingDegrees }));
    await advanceTime(runtime, 1000);

    expect(screen.getByText('You are facing the Qibla')).toBeVisible();
  },
);
