import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { Button, Sheet, Text } from '../ui';

/** Asks before the screen is left by any means: Close, the back gesture or Android's back button. */
export function DiscardSheet({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeSheet = (): void => setBlockedAction(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    closeSheet();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Sheet title={t`Discard your changes?`} isOpen={blockedAction !== null} onClose={closeSheet}>
      <Text color="textSecondary">{t`What you entered hasn’t been saved.`}</Text>
      <Button label={t`Keep editing`} onPress={closeSheet} />
      <Button label={t`Discard changes`} variant="danger" onPress={discardChanges} />
    </Sheet>
  );
}
