import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { TimesPreview } from '../../components';
import { useSavedLocation, useSetting } from '../../storage';
import { Button, LinkRow, RowGroup } from '../../ui';
import { MethodRow } from '../settings';
import { StepLayout } from './step-layout';

export function MethodStep({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const { t } = useLingui();
  const cityName = useSavedLocation().name[useSetting('language')];
  return (
    <StepLayout
      stepIndex={1}
      title={t`Today’s times`}
      message={t`We chose the method that is used in your country. You can change it at any time.`}
    >
      <TimesPreview />
      <RowGroup>
        <LinkRow
          icon={MapPinIcon}
          title={t`Location`}
          value={cityName}
          onPress={() => router.push('/city-search')}
        />
        <MethodRow />
      </RowGroup>
      <Button label={t`Continue`} onPress={onConfirm} testID="confirm-method" />
    </StepLayout>
  );
}
