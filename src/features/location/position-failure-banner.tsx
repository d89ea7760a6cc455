import { useLingui } from '@lingui/react/macro';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';

import { useOpenLink } from '../../components';
import type { PositionFailure } from '../../services';
import { Banner } from '../../ui';

export function PositionFailureBanner({ failure }: { failure: PositionFailure }): ReactNode {
  const { t } = useLingui();
  const { openAppSettings } = useOpenLink();
  const messages: Record<PositionFailure, string> = {
    denied: t`The app isn’t allowed to use your location. Choose your city, or allow it in your phone’s settings.`,
    disabled: t`Location is turned off on your phone. Choose your city, or turn it on and try again.`,
    unavailable: t`Your phone couldn’t find your location. Choose your city, or try again.`,
  };
  return (
    <Banner
      icon={GpsSlashIcon}
      message={messages[failure]}
      actions={
        failure === 'denied' ? [{ label: t`Open phone settings`, onPress: openAppSettings }] : []
      }
    />
  );
}
