import { useLingui } from '@lingui/react/macro';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { useServices } from '../../services';
import { useShowToast } from '../../ui';

/** Returns a function that tells the user if a permission prompt or a settings page fails to open. */
export function useSystemAction(): (action: Promise<unknown>) => void {
  const { t } = useLingui();
  const { logger } = useServices();
  const showToast = useShowToast();
  return (action) => {
    action.catch((error: unknown) => {
      logger.logError('Opening the notification prompt or settings failed', error);
      showToast({
        icon: WarningIcon,
        tone: 'danger',
        message: t`That didn’t open. Find this app in your phone’s settings instead.`,
      });
    });
  };
}
