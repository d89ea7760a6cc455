import type { ReactNode } from 'react';

import { getLocalMinuteOfDay } from '../domain/time';
import { useFormatter } from '../i18n';
import { Text, type TextProps } from '../ui';

interface ClockTimeProps extends Pick<TextProps, 'variant' | 'color' | 'font' | 'isCentered'> {
  instant: Date;
  timeZone: string;
}

/** A time whose AM or PM is in smaller type. */
export function ClockTime({ instant, timeZone, ...textProps }: ClockTimeProps): ReactNode {
  const { clockTime, dayPeriod } = useFormatter().getTimeParts(
    getLocalMinuteOfDay(instant, timeZone),
  );
  return (
    <Text {...textProps}>
      {clockTime}
      {dayPeriod !== null && (
        <Text {...textProps} variant="caption" isNested>{`\u00A0${dayPeriod}`}</Text>
      )}
    </Text>
  );
}
