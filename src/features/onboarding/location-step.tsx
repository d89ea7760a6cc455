import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';

import { Button } from '../../ui';
import { PositionFailureBanner, useAutomaticLocation } from '../location';
import { StepLayout } from './step-layout';

function openCitySearch(): void {
  router.push('/city-search');
}

export function LocationStep(): ReactNode {
  const { t } = useLingui();
  const { isLocating, failure, locatePhone } = useAutomaticLocation();
  return (
    <StepLayout
      stepIndex={0}
      title={t`Prayer times for where you are`}
      message={t`Everything is worked out on your phone. Your location never leaves it.`}
    >
      {failure ? (
        <>
          <PositionFailureBanner failure={failure} />
          <Button label={t`Choose a city`} onPress={openCitySearch} />
          <Button label={t`Try again`} variant="secondary" onPress={locatePhone} />
        </>
      ) : (
        <>
          <Button
            label={isLocating ? t`Finding your location…` : t`Use my location`}
            icon={NavigationArrowIcon}
            isBusy={isLocating}
            onPress={locatePhone}
            testID="use-location"
          />
          <Button label={t`Choose a city`} variant="secondary" onPress={openCitySearch} />
        </>
      )}
    </StepLayout>
  );
}
