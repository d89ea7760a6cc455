import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import { Button, Screen, ScreenScrollView, StatusView } from '../../ui';

/** Replaces the navigator after a render error, which React has already logged. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <ScreenScrollView>
        <StatusView
          icon={WarningIcon}
          title={t`Something went wrong`}
          message={t`This screen couldn’t be shown. Everything you saved is safe.`}
        >
          <Button label={t`Try again`} icon={ArrowClockwiseIcon} onPress={() => void retry()} />
        </StatusView>
      </ScreenScrollView>
    </Screen>
  );
}
