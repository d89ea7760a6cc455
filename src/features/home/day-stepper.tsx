import { useLingui } from '@lingui/react/macro';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { IconButton, SIZE, Text } from '../../ui';

interface DayStepperProps {
  date: IsoDate;
  today: IsoDate;
  /** The date that `onReset` returns to. Between Isha and midnight it is not `today`. */
  nextPrayerDate: IsoDate;
  onStep: (dayCount: number) => void;
  onReset: () => void;
}

export function DayStepper({
  date,
  today,
  nextPrayerDate,
  onStep,
  onReset,
}: DayStepperProps): ReactNode {
  const { t } = useLingui();
  const { getDayName, formatBothDates } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const canReset = date !== nextPrayerDate;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={CaretLeftIcon}
        label={t`Previous day`}
        isDirectional
        isTransparent
        onPress={() => onStep(-1)}
      />
      {canReset && <View style={styles.spacer} />}
      <View accessible aria-live="polite" style={styles.label}>
        <Text variant="label" font="semibold" isCentered maxFontSizeMultiplier={1.7}>
          {getDayName(date, today)}
        </Text>
        {date !== today && (
          <Text variant="micro" font="regular" color="textSecondary" isCentered>
            {formatBothDates(date, calendar)}
          </Text>
        )}
      </View>
      {canReset && (
        <IconButton
          icon={ArrowUUpLeftIcon}
          label={nextPrayerDate === today ? t`Back to today` : t`Back to the next prayer`}
          variant="secondary"
          isDirectional
          isTransparent
          onPress={onReset}
        />
      )}
      <IconButton
        icon={CaretRightIcon}
        label={t`Next day`}
        isDirectional
        isTransparent
        onPress={() => onStep(1)}
        testID="next-day"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
  // Centers the label opposite the reset button, with width that the label does not need.
  spacer: { flexGrow: 10, maxWidth: SIZE.touchTarget },
});
