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
  onStep: (dayCount: number) => void;
  /** Absent while the list shows the next prayer's day. */
  onReset?: () => void;
}

export function DayStepper({ date, today, onStep, onReset }: DayStepperProps): ReactNode {
  const { t } = useLingui();
  const { getDayName, formatBothDates } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={CaretLeftIcon}
        label={t`Previous day`}
        isDirectional
        isTransparent
        onPress={() => onStep(-1)}
      />
      <View
        accessible
        aria-live="polite"
        style={[styles.label, onReset && styles.labelBesideReset]}
      >
        <Text variant="label" font="semibold" isCentered>
          {getDayName(date, today)}
        </Text>
        {date !== today && (
          <Text variant="micro" font="regular" color="textSecondary" isCentered>
            {formatBothDates(date, calendar)}
          </Text>
        )}
      </View>
      {onReset && (
        <IconButton
          icon={ArrowUUpLeftIcon}
          label={t`Back to today`}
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
  label: { flex: 1 },
  labelBesideReset: { marginStart: SIZE.touchTarget },
});
