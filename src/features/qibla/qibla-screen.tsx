import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { isNearKaaba } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import { useSavedLocation } from '../../storage';
import { Screen, ScreenScrollView, TabHeader } from '../../ui';
import { ArButton } from '../premium';
import { CompassView } from './compass-view';
import { NearKaabaView } from './near-kaaba-view';
import { useHasCompass } from './use-has-compass';
import { useQibla } from './use-qibla';

// The window width that the Arabic title and the AR button need side by side.
const MIN_HEADER_BUTTON_WIDTH = 190;

export function QiblaScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormatter();
  const savedLocation = useSavedLocation();
  const { state, requestPosition } = useQibla();
  const usesPrecisePosition = state.status === 'found' && isNearKaaba(savedLocation);
  const canUseAr = useHasCompass() && state.status === 'found';
  const { width, fontScale } = useWindowDimensions();
  const isButtonInHeader = width >= MIN_HEADER_BUTTON_WIDTH * fontScale;
  return (
    <Screen>
      <TabHeader
        title={t`Qibla`}
        subtitle={usesPrecisePosition ? t`Your precise location` : savedLocation.name[language]}
      >
        {canUseAr && isButtonInHeader && <ArButton />}
      </TabHeader>
      <ScreenScrollView>
        {state.status === 'found' ? (
          <CompassView direction={state.direction} />
        ) : (
          <NearKaabaView status={state.status} onRequestPosition={requestPosition} />
        )}
        {canUseAr && !isButtonInHeader && <ArButton />}
      </ScreenScrollView>
    </Screen>
  );
}
