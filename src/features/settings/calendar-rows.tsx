import { useLingui } from '@lingui/react/macro';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';

import { useToday } from '../../components';
import { FIRST_WEEKDAYS, getCountryFirstWeekday } from '../../domain/calendar';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '../../domain/hijri';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import { Row, SelectRow, Stepper } from '../../ui';

export function HijriAdjustmentRow(): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatSignedNumber } = useFormatter();
  const { settings } = useStores();
  const adjustmentDays = useSetting('prayer').hijriAdjustmentDays;
  const hijriDate = formatDate(useToday(useSavedLocation().timeZone), 'hijri');
  const title = t`Hijri adjustment`;
  return (
    <Row icon={MoonIcon} title={title} subtitle={t`Today is ${hijriDate}`}>
      <Stepper
        label={title}
        value={adjustmentDays}
        valueText={formatSignedNumber(adjustmentDays)}
        minimum={-MAX_HIJRI_ADJUSTMENT_DAYS}
        maximum={MAX_HIJRI_ADJUSTMENT_DAYS}
        onChange={(hijriAdjustmentDays) => settings.updatePrayerSettings({ hijriAdjustmentDays })}
      />
    </Row>
  );
}

export function FirstWeekdayRow(): ReactNode {
  const { t } = useLingui();
  const { getWeekdayName } = useFormatter();
  const { settings } = useStores();
  const selectedWeekday = useSetting('firstWeekday');
  const countryWeekday = getCountryFirstWeekday(useSavedLocation().countryCode);
  return (
    <SelectRow
      icon={CalendarBlankIcon}
      title={t`Week starts on`}
      options={[
        { value: null, title: t`By country`, subtitle: getWeekdayName(countryWeekday) },
        ...FIRST_WEEKDAYS.map((weekday) => ({ value: weekday, title: getWeekdayName(weekday) })),
      ]}
      selectedValue={selectedWeekday}
      onSelect={(firstWeekday) => settings.updateState({ firstWeekday })}
      testID="first-weekday"
    />
  );
}
