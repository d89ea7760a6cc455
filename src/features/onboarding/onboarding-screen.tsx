import { type ReactNode, useState } from 'react';

import { useSetting, useStores } from '../../storage';
import { AlertsStep } from './alerts-step';
import { LocationStep } from './location-step';
import { MethodStep } from './method-step';

export function OnboardingScreen(): ReactNode {
  const { settings } = useStores();
  const [isMethodConfirmed, setIsMethodConfirmed] = useState(false);
  if (useSetting('location') === null) {
    return <LocationStep />;
  }
  return isMethodConfirmed ? (
    <AlertsStep onBack={() => setIsMethodConfirmed(false)} />
  ) : (
    <MethodStep
      onConfirm={() => setIsMethodConfirmed(true)}
      onBack={() => settings.updateState({ location: null })}
    />
  );
}
