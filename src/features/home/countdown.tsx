import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../components';
import { MINUTES_PER_HOUR, MS_PER_SECOND, SECONDS_PER_MINUTE } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { SPACING, Text, TYPE_SCALE } from '../../ui';
import { useCountdownTarget } from './use-countdown-target';
import type { HomeState } from './use-home-state';

// Plex's Arabic-Indic digits are proportional, so each character gets a cell of a fixed width.
const DIGIT_WIDTH_EM = 0.58;
const COLON_WIDTH_EM = 0.28;
// Digits have no marks, so they need no taller line in Arabic.
const LINE_HEIGHT_EM = 1.25;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The only component that renders every second. */
export function Countdown({ period, fast }: Pick<HomeState, 'period' | 'fast'>): ReactNode {
  const target = useCountdownTarget(period.next, fast);
  const { formatDuration } = useFormatter();
  const now = useNow(MS_PER_SECOND);
  const totalSeconds = Math.max(target.instant.getTime() - now.getTime(), 0) / MS_PER_SECOND;
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;

  const duration = formatDuration(Math.ceil(totalSeconds / SECONDS_PER_MINUTE));
  return (
    <View accessible role="timer" aria-label={target.getLabel(duration)} style={styles.countdown}>
      <Text variant="bodyLarge" font="medium" isCentered>
        {target.heading}
      </Text>
      {/* A duration reads left to right in both languages. */}
      <View style={[styles.digits, { direction: 'ltr' }]}>
        <FixedWidthDigits
          text={hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : String(minutes)}
          variant="display"
        />
        <FixedWidthDigits
          text={`:${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)}`}
          variant="title"
        />
      </View>
    </View>
  );
}

function FixedWidthDigits({
  text,
  variant,
}: {
  text: string;
  variant: 'display' | 'title';
}): ReactNode {
  const { formatDigits } = useFormatter();
  const { fontSize } = TYPE_SCALE[variant];
  return Array.from(formatDigits(text), (character, index) => (
    <Text
      key={index}
      variant={variant}
      font="light"
      color={variant === 'display' ? 'text' : 'textSecondary'}
      allowFontScaling={false}
      isCentered
      style={{
        lineHeight: fontSize * LINE_HEIGHT_EM,
        width: fontSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
      }}
    >
      {character}
    </Text>
  ));
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  digits: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
