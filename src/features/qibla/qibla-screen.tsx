import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { isNearKaaba } from '../../domain/qibla';
import { useFormatter } from '../../i18n';
import { useSavedLocation } from '../../storage';
import { Deferred, Screen, ScreenScrollView, TabHeader } from '../../ui';
import { ArButton } from '../premium';
import { CompassView } from './compass-view';
import { NearKaabaView } from './near-kaaba-view';
import { useHasCompass } from './use-has-compass';
import { useQibla } from './use-qibla';

export function QiblaScreen(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormatter();
  const savedLocation = useSavedLocation();
  const { state, requestPosition } = useQibla();
  const usesPrecisePosition = state.status === 'found' && isNearKaaba(savedLocation);
  const canUseAr = useHasCompass() && state.status === 'found';
  return (
    <Screen>
      <TabHeader
        title={t`Qibla`}
        subtitle={usesPrecisePosition ? t`Your precise location` : savedLocation.name[language]}
      >
        {canUseAr && <ArButton />}
      </TabHeader>
      <Deferred>
        <ScreenScrollView>
          {state.status === 'found' ? (
            <CompassView direction={state.direction} />
          ) : (
            <NearKaabaView status={state.status} onRequestPosition={requestPosition} />
          )}
        </ScreenScrollView>
      </Deferred>
    </Screen>
  );
}
