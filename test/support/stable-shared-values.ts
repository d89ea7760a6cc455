import 'expo-router/testing-library';

import { useState } from 'react';

// expo-router's testing library installs Reanimated's mock, whose `useSharedValue` returns a new
// object on each render. The real hook returns the same one, and effects depend on that.
const reanimated = jest.requireMock('react-native-reanimated');
const createSharedValue = reanimated.useSharedValue;
reanimated.useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
