import { useLingui } from '@lingui/react/macro';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactNode } from 'react';

import { useToday } from '../../components';
import { MAX_HIJRI_ADJUSTMENT_DAYS } from '../../domain/hijri';
import { useFormatter } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import { Row, Stepper } from '../../ui';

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
