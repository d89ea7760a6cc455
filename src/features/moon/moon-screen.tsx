import { useLingui } from '@lingui/react/macro';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays } from '../../domain/time';
import {
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SwipeArea,
  ThemeProvider,
} from '../../ui';
import { DayStrip, useStripLayout } from './day-strip';
import { MoonEvents } from './moon-events';
import { MoonHero } from './moon-hero';
import { MoonStatistics } from './moon-statistics';
import { NIGHT_COLOR, NightSky } from './night-sky';
import { useMoonDays } from './use-moon-days';

export function MoonScreen(): ReactNode {
  const { t } = useLingui();
  const strip = useStripLayout();
  const { today, days, selectedDay, selectDate } = useMoonDays(strip.dayCount);
  // These values need searches of the moon's orbit, so they follow the selection.
  const detailedDay = useDeferredValue(selectedDay);
  const moveSelection = (dayCount: number): void => selectDate(addDays(selectedDay.date, dayCount));
  return (
    <ThemeProvider scheme="overlay">
      <Screen style={styles.screen}>
        <NightSky />
        <ScreenHeader title={t`Moon`}>
          {selectedDay.date !== today && (
            <IconButton
              icon={ArrowUUpLeftIcon}
              label={t`Back to today`}
              isDirectional
              onPress={() => selectDate(today)}
            />
          )}
        </ScreenHeader>
        <ScreenScrollView>
          <View style={styles.hero}>
            <SwipeArea onSwipe={moveSelection} testID="moon-swipe">
              <MoonHero day={selectedDay} />
            </SwipeArea>
          </View>
          <SwipeArea onSwipe={(step) => moveSelection(step * days.length)} testID="strip-swipe">
            <DayStrip
              days={days}
              width={strip.width}
              selectedDate={selectedDay.date}
              today={today}
              onSelect={selectDate}
            />
          </SwipeArea>
          <MoonStatistics day={detailedDay} />
          <MoonEvents date={detailedDay.date} isSouthUp={detailedDay.appearance.isSouthUp} />
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: NIGHT_COLOR },
  hero: { flexGrow: 1, justifyContent: 'center' },
});
