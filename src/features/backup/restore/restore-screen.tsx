import { useLingui } from '@lingui/react/macro';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';

import { useServices } from '../../../services';
import { parseBackup } from '../../../storage/backup';
import { Screen, ScreenHeader, StatusView } from '../../../ui';
import { FileChooser } from '../files/file-chooser';
import { RestorePreview } from './restore-preview';

export function RestoreScreen(): ReactNode {
  const { t } = useLingui();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t`Restore a backup`} />
      <FileChooser
        introduction={
          <StatusView
            icon={ClockCounterClockwiseIcon}
            title={t`Get your data back`}
            message={t`Choose a backup that this app saved. You’ll see what it holds before anything changes.`}
          />
        }
        parseText={(text) => parseBackup(text, device.getLocale())}
        renderContent={(backup) => <RestorePreview backup={backup} />}
      />
    </Screen>
  );
}
