import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useOpenLink } from '../../components';
import { useServices } from '../../services';
import { useShowToast } from '../../ui';

type CameraFailure = 'denied' | 'failed';

interface CameraAccess {
  isGranted: boolean;
  reportError: (error: unknown) => void;
}

/** Requests the camera permission once. A denial or an error returns to the compass with a message. */
export function useCameraAccess(): CameraAccess {
  const { t } = useLingui();
  const { camera, logger } = useServices();
  const { openAppSettings } = useOpenLink();
  const showToast = useShowToast();
  const [status, setStatus] = useState<'requesting' | 'granted' | CameraFailure>('requesting');

  const reportError = useCallback(
    (error: unknown) => {
      logger.logError('Starting the camera failed', error);
      setStatus('failed');
    },
    [logger],
  );

  const returnToCompass = useEffectEvent((failure: CameraFailure) => {
    const toasts = {
      denied: {
        message: t`AR needs access to the camera. The compass works without it.`,
        actions: [{ label: t`Open phone settings`, onPress: openAppSettings }],
      },
      failed: { message: t`The camera couldn’t start. The compass works without it.` },
    };
    showToast({ icon: CameraSlashIcon, ...toasts[failure] });
    router.dismissTo('/qibla');
  });

  useEffect(() => {
    camera
      .requestPermission()
      .then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'), reportError);
  }, [camera, reportError]);

  useEffect(() => {
    if (status === 'denied' || status === 'failed') {
      returnToCompass(status);
    }
  }, [status]);

  return { isGranted: status === 'granted', reportError };
}
