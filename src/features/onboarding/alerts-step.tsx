import { useLingui } from '@lingui/react/macro';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { useStores } from '../../storage';
import { Button } from '../../ui';
import { StepLayout } from './step-layout';

export function AlertsStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useLingui();
  const { logger, notifications } = useServices();
  const { settings } = useStores();

  function completeOnboarding(): void {
    settings.updateState({ isOnboardingComplete: true });
  }

  function requestPermission(): void {
    notifications
      .requestPermission()
      .catch((error: unknown) =>
        logger.logError('Requesting the notification permission failed', error),
      )
      .finally(completeOnboarding);
  }

  return (
    <StepLayout
      stepIndex={2}
      title={t`Hear the adhan at every prayer`}
      message={t`Alerts arrive even when the app is closed and you have no connection.`}
      onBack={onBack}
    >
      <Button label={t`Allow alerts`} icon={BellRingingIcon} onPress={requestPermission} />
      <Button label={t`Not now`} variant="secondary" onPress={completeOnboarding} />
    </StepLayout>
  );
}
