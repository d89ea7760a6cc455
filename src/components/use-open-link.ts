import { useLingui } from '@lingui/react/macro';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { Linking } from 'react-native';

import { useServices } from '../services';
import { useShowToast } from '../ui';

interface LinkOpener {
  openUrl: (url: string) => void;
  openAppSettings: () => void;
}

/** Opens another app, and tells the user if that fails. */
export function useOpenLink(): LinkOpener {
  const { t } = useLingui();
  const { device, logger } = useServices();
  const showToast = useShowToast();

  function reportFailure(error: unknown): void {
    logger.logError('Opening a link failed', error);
    showToast({
      icon: WarningCircleIcon,
      tone: 'danger',
      message: t`Your phone couldn’t open that.`,
    });
  }

  return {
    openUrl: (url) => void Linking.openURL(url).catch(reportFailure),
    openAppSettings: () => void device.openAppSettings().catch(reportFailure),
  };
}
