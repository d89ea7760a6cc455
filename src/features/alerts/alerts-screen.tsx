import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ALERT_PRAYERS, type AlertPrayer, getAlertChannel } from '../../domain/alerts';
import { useServices } from '../../services';
import { useAlertSettings, useStores } from '../../storage';
import {
  Button,
  closeScreen,
  ContentColumn,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SPACING,
  useBottomPadding,
  useShowToast,
} from '../../ui';
import { AndroidAlertHelp, IosAlertHelp } from './alert-help';
import { AlertStatus } from './alert-status';
import { PrayerAlertList } from './prayer-alert-list';
import { UnsavedAlertsSheet } from './unsaved-alerts-sheet';

export function AlertsScreen(): ReactNode {
  const { t } = useLingui();
  const { device } = useServices();
  const { alertSettings } = useStores();
  const showToast = useShowToast();
  const bottomPadding = useBottomPadding();
  const parameters = useLocalSearchParams();
  const [draft, setDraft] = useState(useAlertSettings());
  const [expandedPrayer, setExpandedPrayer] = useState<AlertPrayer | null>(
    ALERT_PRAYERS.find((prayer) => prayer === parameters.prayer) ?? 'fajr',
  );

  function saveDraft(onSaved: () => void): void {
    if (alertSettings.updateState(draft)) {
      showToast({ icon: CheckCircleIcon, tone: 'primary', message: t`Your alerts are saved.` });
      onSaved();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t`Prayer alerts`} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AlertStatus testChannel={getAlertChannel(expandedPrayer ?? 'fajr', draft) ?? 'adhan'} />
        <PrayerAlertList
          alerts={draft.prayers}
          expandedPrayer={expandedPrayer}
          onExpand={setExpandedPrayer}
          onChange={(prayers) => setDraft({ ...draft, prayers })}
        />
        {device.platform === 'ios' ? (
          <IosAlertHelp />
        ) : (
          <AndroidAlertHelp
            usesAlarmVolume={draft.usesAlarmVolume}
            onChangeAlarmVolume={(usesAlarmVolume) => setDraft({ ...draft, usesAlarmVolume })}
          />
        )}
      </ScreenScrollView>
      <ContentColumn style={[styles.footer, bottomPadding]}>
        <Button label={t`Save`} onPress={() => saveDraft(closeScreen)} />
      </ContentColumn>
      <UnsavedAlertsSheet draft={draft} onSave={saveDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
