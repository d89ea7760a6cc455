import { useLingui } from '@lingui/react/macro';
import { ApproximateEqualsIcon } from 'phosphor-react-native/src/icons/ApproximateEquals';
import type { ReactNode } from 'react';

import { TabularCalendarNote } from '../../components';
import { getElement } from '../../domain/math';
import type { PrayerDay } from '../../domain/prayer';
import { METHOD_NAMES, useCityName } from '../../i18n';
import { useSetting } from '../../storage';
import { Banner, Section } from '../../ui';

/** What the user must know to read the times of `days` correctly. */
export function TimetableNotes({ days }: { days: PrayerDay[] }): ReactNode {
  const { t } = useLingui();
  const cityName = useCityName();
  const methodName = t(METHOD_NAMES[useSetting('prayer').methodId]);
  const hasEstimates = days.some(({ estimates }) => Object.keys(estimates).length > 0);
  return (
    <>
      {hasEstimates && (
        <Banner
          icon={ApproximateEqualsIcon}
          message={t`Underlined times are estimated, because of the high latitude.`}
        />
      )}
      <TabularCalendarNote date={getElement(days, 0).date} />
      <Section footnote={t`In ${cityName} time. Method: ${methodName}.`} />
    </>
  );
}
