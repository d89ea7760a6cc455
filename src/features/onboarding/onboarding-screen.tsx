import { type ReactNode, useState } from 'react';

import { useSetting } from '../../storage';
import { AlertsStep } from './alerts-step';
import { LocationStep } from './location-step';
import { MethodStep } from './method-step';

export function OnboardingScreen(): ReactNode {
  const [isMethodConfirmed, setIsMethodConfirmed] = useState(false);
  if (useSetting('location') === null) {
    return <LocationStep />;
  }
  return isMethodConfirmed ? (
    <AlertsStep />
  ) : (
    <MethodStep onConfirm={() => setIsMethodConfirmed(true)} />
  );
}
