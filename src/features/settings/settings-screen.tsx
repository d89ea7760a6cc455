import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';

import {
  Deferred,
  LinkRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  TabHeader,
} from '../../ui';
import { AlertsRow } from '../alerts';
import { BackupRow } from '../backup';
import { PremiumSection } from '../premium';
import {
  AsrSchoolRow,
  CorrectionsRow,
  HighLatitudeRow,
  LocationRow,
  MethodRow,
} from './calculation-rows';
import { FirstWeekdayRow, HijriAdjustmentRow } from './calendar-rows';
import { AppearanceRow, DigitsRow, LanguageRow, TimeFormatRow } from './display-rows';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <TabHeader title={t`Settings`} />
      <Deferred>
        <SettingsSections />
      </Deferred>
    </Screen>
  );
}

function SettingsSections(): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenScrollView>
      <Section title={t`Prayer times`}>
        <RowGroup>
          <LocationRow />
          <MethodRow />
          <AsrSchoolRow />
          <HighLatitudeRow />
          <CorrectionsRow />
          <AlertsRow />
        </RowGroup>
      </Section>
      <Section title={t`Calendar`}>
        <RowGroup>
          <HijriAdjustmentRow />
          <FirstWeekdayRow />
          <BackupRow />
        </RowGroup>
      </Section>
      <Section title={t`Display`}>
        <RowGroup>
          <LanguageRow />
          <DigitsRow />
          <TimeFormatRow />
          <AppearanceRow />
        </RowGroup>
      </Section>
      <PremiumSection />
      <RowGroup>
        <LinkRow
          icon={InfoIcon}
          title={t`About and privacy`}
          onPress={() => router.push('/settings/about')}
          testID="about"
        />
      </RowGroup>
    </ScreenScrollView>
  );
}
