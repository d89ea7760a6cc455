import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';

import type { QiblaDirection } from '../../domain/qibla';
import { Button, Screen, ScreenHeader, ScreenScrollView, StatusView } from '../../ui';
import { PremiumOnly } from '../premium';
import { NearKaabaView, useCompass, useQibla } from '../qibla';
import { Viewfinder } from './viewfinder';

export function ArQiblaScreen(): ReactNode {
  return (
    <PremiumOnly>
      <ArQibla />
    </PremiumOnly>
  );
}

function ArQibla(): ReactNode {
  const { state, requestPosition } = useQibla();
  if (state.status === 'found') {
    return <ArCompass direction={state.direction} />;
  }
  return (
    <StatusScreen>
      <NearKaabaView status={state.status} onRequestPosition={requestPosition} />
    </StatusScreen>
  );
}

function ArCompass({ direction }: { direction: QiblaDirection }): ReactNode {
  const { t } = useLingui();
  const compass = useCompass(direction);
  if (compass.status !== 'unavailable') {
    return <Viewfinder compass={compass} />;
  }
  return (
    <StatusScreen>
      <StatusView
        icon={CompassIcon}
        title={t`AR needs a compass sensor`}
        message={t`This phone has none, so it can’t tell where the camera points.`}
      >
        <Button label={t`Show the Qibla bearing`} onPress={() => router.dismissTo('/qibla')} />
      </StatusView>
    </StatusScreen>
  );
}

function StatusScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <ScreenHeader title={t`AR Qibla`} isModal />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
