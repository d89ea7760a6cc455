import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';

import { ActionFooter, Button, closeScreen, ScreenScrollView, StatusView } from '../../../ui';

export function CompletionView({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <ScreenScrollView testID="file-completion">
        <StatusView icon={CheckCircleIcon} title={title} message={message} />
      </ScreenScrollView>
      <ActionFooter>
        <Button label={t`Open the calendar`} onPress={() => router.dismissTo('/calendar')} />
        <Button label={t`Done`} variant="secondary" onPress={closeScreen} />
      </ActionFooter>
    </>
  );
}
