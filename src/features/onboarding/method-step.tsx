import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TimesPreview } from '../../components';
import { useCityName } from '../../i18n';
import { Button, RowGroup } from '../../ui';
import { MethodRow } from '../settings';
import { StepLayout } from './step-layout';

interface MethodStepProps {
  onConfirm: () => void;
  onBack: () => void;
}

export function MethodStep({ onConfirm, onBack }: MethodStepProps): ReactNode {
  const { t } = useLingui();
  const cityName = useCityName();
  return (
    <StepLayout
      stepIndex={1}
      title={t`Today in ${cityName}`}
      message={t`We chose a method for your location. You can change it at any time.`}
      onBack={onBack}
    >
      <TimesPreview />
      <RowGroup>
        <MethodRow />
      </RowGroup>
      <Button label={t`Continue`} onPress={onConfirm} testID="confirm-method" />
    </StepLayout>
  );
}
