import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { renderScreen, TabBar, useTheme } from '../../../ui';

// Longer than the start-up, including the loading of the events.
const CALENDAR_PRELOAD_DELAY_MS = 2000;

export default function TabsLayout(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [isCalendarLazy, setIsCalendarLazy] = useState(true);

  // The calendar is the costliest tab, so it mounts while the user reads Home.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => startTransition(() => setIsCalendarLazy(false)),
      CALENDAR_PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  const tabs = [
    { name: 'index', label: t`Home`, icon: MosqueIcon },
    { name: 'calendar', label: t`Calendar`, icon: CalendarDotsIcon },
    { name: 'qibla', label: t`Qibla`, icon: CompassIcon },
    { name: 'tools', label: t`Tools`, icon: SquaresFourIcon },
    { name: 'settings', label: t`Settings`, icon: GearSixIcon },
  ];
  return (
    <Tabs
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          navigation={navigation}
        />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ lazy: name !== 'calendar' || isCalendarLazy }}
        />
      ))}
    </Tabs>
  );
}
