import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { type AlertSettings, areAlertSettingsEqual } from '../../domain/alerts';
import { useAlertSettings, useStores } from '../../storage';
import { Button, Sheet, Text } from '../../ui';

interface UnsavedAlertsSheetProps {
  draft: AlertSettings;
  /** Saves `draft`, and calls `onSaved` unless the write fails. */
  onSave: (onSaved: () => void) => void;
}

/** Asks before the user leaves the screen while `draft` differs from the stored settings. */
export function UnsavedAlertsSheet({ draft, onSave }: UnsavedAlertsSheetProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { alertSettings } = useStores();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(!areAlertSettingsEqual(draft, useAlertSettings()), ({ data: { action } }) => {
    // Save closes the screen before this component renders with the stored draft.
    if (areAlertSettingsEqual(draft, alertSettings.getState())) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  function closeSheet(): void {
    setPendingAction(null);
  }

  function leaveScreen(): void {
    closeSheet();
    if (pendingAction !== null) {
      navigation.dispatch(pendingAction);
    }
  }

  function saveChanges(): void {
    closeSheet();
    onSave(leaveScreen);
  }

  return (
    <Sheet isOpen={pendingAction !== null} onClose={closeSheet} title={t`Save your alerts?`}>
      <Text color="textSecondary">{t`Your changes take effect only once they are saved.`}</Text>
      <Button label={t`Save changes`} onPress={saveChanges} />
      <Button label={t`Discard changes`} variant="danger" onPress={leaveScreen} />
    </Sheet>
  );
}
