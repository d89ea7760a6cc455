import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CubeFocusIcon } from 'phosphor-react-native/src/icons/CubeFocus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CrownBadge } from '../../components/premium/crown-badge';
import { useIsPremium } from '../../storage';
import { Button, IconButton, SPACING } from '../../ui';

// The narrowest window, at the default text size, that holds the Arabic label beside the title.
const MIN_WIDTH_FOR_LABEL = 200;

/** The route itself shows the Paywall to a user without premium. */
export function ArButton(): ReactNode {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const isPremium = useIsPremium();
  const isLabelVisible = width / fontScale >= MIN_WIDTH_FOR_LABEL;
  const buttonProps = {
    label: t`AR`,
    icon: CubeFocusIcon,
    variant: 'secondary',
    onPress: () => router.navigate('/ar-qibla'),
    testID: 'open-ar',
  } as const;
  return (
    <View>
      {isLabelVisible ? <Button {...buttonProps} isCompact /> : <IconButton {...buttonProps} />}
      {!isPremium && <CrownBadge inset={-SPACING.xs} />}
    </View>
  );
}
