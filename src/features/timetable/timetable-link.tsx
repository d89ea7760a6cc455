import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';

import { Card, LinkRow } from '../../ui';

export function TimetableLink(): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <LinkRow
        icon={TableIcon}
        title={t`Monthly timetable`}
        onPress={() => router.navigate('/timetable')}
      />
    </Card>
  );
}
