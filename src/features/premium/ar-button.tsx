import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CubeFocusIcon } from 'phosphor-react-native/src/icons/CubeFocus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CrownBadge } from '../../components/premium/crown-badge';
import { useIsPremium } from '../../storage';
import { Button, SPACING } from '../../ui';

/** The route itself shows the Paywall to a user without premium. */
export function ArButton(): ReactNode {
  const { t } = useLingui();
  const isPremium = useIsPremium();
  return (
    <View>
      <Button
        label={t`AR`}
        icon={CubeFocusIcon}
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/ar-qibla')}
        testID="open-ar"
      />
      {!isPremium && <CrownBadge inset={-SPACING.xs} />}
    </View>
  );
}
