import { useLingui } from '@lingui/react/macro';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';

import type { NotificationChannel } from '../../domain/alerts';
import { useServices } from '../../services';
import { useStores } from '../../storage';
import { useShowToast } from '../../ui';

// Long enough to read the toast and lock the phone.
const TEST_DELAY_MS = 8000;

export function useSendTestAlert(): (channel: NotificationChannel) => void {
  const { t } = useLingui();
  const { clock } = useServices();
  const { alertCommands } = useStores();
  const showToast = useShowToast();
  return (channel) => {
    alertCommands.setState({
      testRequest: {
        id: 'test',
        instant: new Date(clock.getNow().getTime() + TEST_DELAY_MS),
        channel,
        title: t`Test alert`,
        body: t`This is how your prayer alerts arrive.`,
        path: '/alerts',
      },
    });
    showToast({
      icon: BellRingingIcon,
      tone: 'primary',
      message: t`It arrives in a few seconds. Lock your phone now for a true test.`,
    });
  };
}
