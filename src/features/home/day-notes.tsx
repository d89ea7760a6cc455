import { useLingui } from '@lingui/react/macro';
import { ApproximateEqualsIcon } from 'phosphor-react-native/src/icons/ApproximateEquals';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { TabularCalendarNote } from '../../components';
import { type EstimationRule, FALLBACK_LATITUDE, type PrayerDay } from '../../domain/prayer';
import { getUtcOffsetMinutes } from '../../domain/time';
import { useCityName, useFormatter } from '../../i18n';
import { usePhoneTimeZone, useSavedLocation } from '../../storage';
import { Banner } from '../../ui';

function useEstimationNotes(): Record<EstimationRule, string> {
  const { t } = useLingui();
  const latitude = useFormatter().formatDegrees(FALLBACK_LATITUDE);
  return {
    angle: t`Twilight is very long here, so the marked times are estimated by the twilight angle rule.`,
    middle: t`Twilight is very long here, so the marked times are estimated by the middle of the night rule.`,
    seventh: t`Twilight is very long here, so the marked times are estimated by the seventh of the night rule.`,
    fallbackLatitude: t`There is no ordinary sunrise and sunset here on this day, so the marked times are those of latitude ${latitude}.`,
    shortenedInterval: t`The night is very short, so Isha is brought forward to three tenths of the night.`,
    asrMidpoint: t`The sun stays very low, so Asr is set halfway between Dhuhr and Maghrib.`,
    minimumGap: t`The night is very short, so Fajr is kept just before sunrise and Isha just after Maghrib.`,
  };
}

/** What the user must know to read the times of `day` correctly. */
export function DayNotes({ day }: { day: PrayerDay }): ReactNode {
  const { t } = useLingui();
  const { timeZone } = useSavedLocation();
  const phoneTimeZone = usePhoneTimeZone();
  const estimationNotes = useEstimationNotes();
  const cityName = useCityName();
  const noonMs = day.dhuhr.getTime();
  const differsFromPhoneClock =
    getUtcOffsetMinutes(noonMs, timeZone) !== getUtcOffsetMinutes(noonMs, phoneTimeZone);
  const rules = [...new Set(Object.values(day.estimates))];
  return (
    <>
      {differsFromPhoneClock && (
        <Banner
          icon={ClockIcon}
          message={t`Shown in ${cityName} time, which differs from your phone’s clock.`}
        />
      )}
      {rules.map((rule) => (
        <Banner key={rule} icon={ApproximateEqualsIcon} message={estimationNotes[rule]} />
      ))}
      <TabularCalendarNote date={day.date} />
    </>
  );
}
