import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';

import { ALERT_PRAYERS, listEnabledPrayers } from '../../domain/alerts';
import { useFormatter } from '../../i18n';
import { useAlertSettings, useDeliveryProblem } from '../../storage';
import { LinkRow } from '../../ui';

export function AlertsRow(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const hasProblem = useDeliveryProblem() !== null;
  const enabledCount = formatNumber(listEnabledPrayers(useAlertSettings()).length);
  const prayerCount = formatNumber(ALERT_PRAYERS.length);
  return (
    <LinkRow
      icon={BellRingingIcon}
      title={t`Prayer alerts`}
      value={hasProblem ? t`Needs attention` : t`${enabledCount} of ${prayerCount} on`}
      onPress={() => router.push('/alerts')}
    />
  );
}
