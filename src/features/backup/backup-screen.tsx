import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';

import { OrganizerError } from '../../components/events';
import { useOrganizer } from '../../storage';
import { LinkRow, RowGroup, Screen, ScreenHeader, ScreenScrollView, Section } from '../../ui';
import { ExportAllRow } from './export/export-all-row';
import { SaveBackupCard } from './save-backup-card';

export function BackupScreen(): ReactNode {
  const { t } = useLingui();
  const { status } = useOrganizer();
  return (
    <Screen>
      <ScreenHeader title={t`Backup and import`} />
      <ScreenScrollView>
        {status === 'failed' && <OrganizerError isCompact />}
        <SaveBackupCard />
        <Section
          footnote={t`A backup also holds your settings, location, Quran position and khatma. It isn’t encrypted, so keep it private.`}
        >
          <RowGroup>
            <LinkRow
              icon={ClockCounterClockwiseIcon}
              title={t`Restore a backup`}
              subtitle={t`Nothing on this phone is deleted`}
              onPress={() => router.push('/backup/restore')}
            />
          </RowGroup>
        </Section>
        <Section title={t`Other calendars`}>
          <RowGroup>
            <LinkRow
              icon={CalendarPlusIcon}
              title={t`Import a calendar`}
              subtitle={t`From Google, Apple or Outlook`}
              onPress={() => router.push('/backup/import')}
            />
            <ExportAllRow />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
