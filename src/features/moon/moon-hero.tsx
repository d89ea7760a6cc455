import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MoonRow } from '../../components/moon/moon-canvas';
import { MOON_GLOW_RATIO } from '../../components/moon/moon-shader';
import { getOtherCalendar } from '../../domain/calendar';
import { calculateMoonPhase } from '../../domain/moon';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting } from '../../storage';
import { SPACING, Text } from '../../ui';
import { PHASE_NAMES } from './phase-names';
import type { MoonDay } from './use-moon-days';

const DIAMETER_HEIGHT_FRACTION = 0.28;
const MAX_DIAMETER_WIDTH_FRACTION = 0.68;

export function MoonHero({ day: { date, appearance } }: { day: MoonDay }): ReactNode {
  const { t } = useLingui();
  const { formatDate, joinDetails } = useFormatter();
  const { timeZone } = useSavedLocation();
  const calendar = useSetting('primaryCalendar');
  const frame = useSafeAreaFrame();
  const diameter = Math.min(
    frame.height * DIAMETER_HEIGHT_FRACTION,
    frame.width * MAX_DIAMETER_WIDTH_FRACTION,
  );
  return (
    <View>
      <View style={styles.moon}>
        <MoonRow
          appearances={[appearance]}
          diameter={diameter}
          width={Math.ceil(diameter * MOON_GLOW_RATIO)}
        />
      </View>
      <Text role="heading" variant="title" isCentered>
        {t(PHASE_NAMES[calculateMoonPhase(date, timeZone)])}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {joinDetails([
          formatDate(date, calendar, { includesYear: true }),
          formatDate(date, getOtherCalendar(calendar), { includesYear: true }),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The title overlaps the faint end of the glow.
  moon: { alignItems: 'center', marginBottom: -SPACING.lg },
});
