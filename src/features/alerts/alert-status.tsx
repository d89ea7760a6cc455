import { useLingui } from '@lingui/react/macro';
import { BellSimpleSlashIcon } from 'phosphor-react-native/src/icons/BellSimpleSlash';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { ShieldWarningIcon } from 'phosphor-react-native/src/icons/ShieldWarning';
import type { ReactNode } from 'react';

import type { NotificationChannel } from '../../domain/alerts';
import { useFormatter } from '../../i18n';
import { useSetting, useStores, useStoreState } from '../../storage';
import { StatusCard } from './status-card';
import { useProblemDescription } from './use-problem-description';
import { useSendTestAlert } from './use-send-test-alert';

const NO_BREAK_SPACE = '\u00A0';

/** The outcome of the last refresh. A test alert is sent on `testChannel`. */
export function AlertStatus({ testChannel }: { testChannel: NotificationChannel }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const status = useStoreState(useStores().deliveryStatus);
  const problem = useProblemDescription();
  const sendTestAlert = useSendTestAlert();

  if (problem !== null) {
    return <StatusCard tone="warning" icon={ShieldWarningIcon} {...problem} />;
  }
  if (status === null) {
    return (
      <StatusCard
        tone="neutral"
        icon={HourglassIcon}
        title={t`Checking your alerts`}
        detail={t`This only takes a moment.`}
      />
    );
  }
  if (status.lastCompleteDate === null) {
    return (
      <StatusCard
        tone="neutral"
        icon={BellSimpleSlashIcon}
        title={t`Prayer alerts are off`}
        detail={t`Choose an alert for a prayer below.`}
      />
    );
  }
  const lastDate = formatDate(status.lastCompleteDate, calendar).replace(/ /g, NO_BREAK_SPACE);
  return (
    <StatusCard
      tone="success"
      icon={ShieldCheckIcon}
      title={t`Alerts are ready`}
      detail={t`Scheduled until ${lastDate}`}
      action={{ label: t`Send a test alert`, onPress: () => sendTestAlert(testChannel) }}
    />
  );
}
