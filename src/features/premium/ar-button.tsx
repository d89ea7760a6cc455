import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CubeFocusIcon } from 'phosphor-react-native/src/icons/CubeFocus';
import type { ReactNode } from 'react';

import { Button } from '../../ui';

/** The route itself shows the Paywall to a user without premium. */
export function ArButton(): ReactNode {
  const { t } = useLingui();
  return (
    <Button
      label={t`AR`}
      icon={CubeFocusIcon}
      variant="secondary"
      isCompact
      onPress={() => router.navigate('/ar-qibla')}
      testID="open-ar"
    />
  );
}
