import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';

import { LinkRow } from '../../ui';

export function BackupRow(): ReactNode {
  const { t } = useLingui();
  return (
    <LinkRow
      icon={ExportIcon}
      title={t`Backup and import`}
      onPress={() => router.push('/backup')}
    />
  );
}
