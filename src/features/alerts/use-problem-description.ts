import { useLingui } from '@lingui/react/macro';

import { getChannelNames } from '../../i18n/alerts/channel-names';
import { useServices } from '../../services';
import { useDeliveryProblem, useRequestAlertRefresh } from '../../storage';
import { useSystemAction } from './use-system-action';

interface ProblemDescription {
  title: string;
  detail: string;
  /** Fixes the problem. */
  action: { label: string; onPress: () => void };
}

/** Returns null while every planned notification can be delivered. */
export function useProblemDescription(): ProblemDescription | null {
  const { i18n, t } = useLingui();
  const { device, notifications } = useServices();
  const requestRefresh = useRequestAlertRefresh();
  const runSystemAction = useSystemAction();
  const problem = useDeliveryProblem();
  if (problem === null) {
    return null;
  }
  switch (problem.kind) {
    case 'permissionRequestable':
      return {
        title: t`Alerts need your permission`,
        detail: t`None can arrive until you allow notifications.`,
        action: {
          label: t`Allow`,
          onPress: () => runSystemAction(notifications.requestPermission().then(requestRefresh)),
        },
      };
    case 'permissionBlocked':
      return {
        title: t`Alerts are blocked`,
        detail: t`Allow notifications for this app in your phone’s settings.`,
        action: {
          label: t`Open settings`,
          onPress: () => runSystemAction(device.openAppSettings()),
        },
      };
    case 'channelMuted': {
      const channelName = getChannelNames(i18n)[problem.channel];
      return {
        title: t`Alerts are muted`,
        detail:
          device.platform === 'android'
            ? t`“${channelName}” is muted in your phone’s settings.`
            : t`Sounds are off for this app in your phone’s settings.`,
        action: {
          label: t`Open settings`,
          onPress: () => runSystemAction(notifications.openSystemSettings(problem.channel)),
        },
      };
    }
    case 'schedulingFailed':
      return {
        title: t`Some alerts aren’t scheduled`,
        detail: t`Your phone didn’t accept them.`,
        action: { label: t`Try again`, onPress: requestRefresh },
      };
  }
}
