import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { DiscardSheet } from '../../components';
import {
  ALERT_PRAYERS,
  type AlertPrayer,
  areAlertSettingsEqual,
  getAlertChannel,
} from '../../domain/alerts';
import { useServices } from '../../services';
import { useAlertSettings, useStores } from '../../storage';
import {
  ActionFooter,
  Button,
  closeScreen,
  ContentColumn,
  Screen,
  ScreenHeader,
  useShowToast,
} from '../../ui';
import { AndroidAlertHelp, IosAlertHelp } from './alert-help';
import { AlertStatus } from './alert-status';
import { PrayerAlertList } from './prayer-alert-list';
import { useCardScroll } from './use-card-scroll';

export function AlertsScreen(): ReactNode {
  const { t } = useLingui();
  const { device } = useServices();
  const { alertSettings } = useStores();
  const showToast = useShowToast();
  const { scrollViewRef, scrollToCard } = useCardScroll();
  const parameters = useLocalSearchParams();
  const savedSettings = useAlertSettings();
  const [draft, setDraft] = useState(savedSettings);
  const [isSaved, setIsSaved] = useState(false);
  const [expandedPrayer, setExpandedPrayer] = useState<AlertPrayer | null>(
    ALERT_PRAYERS.find((prayer) => prayer === parameters.prayer) ?? 'fajr',
  );

  // Closing waits for the render in which `DiscardSheet` stops blocking it.
  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved]);

  function saveDraft(): void {
    if (alertSettings.updateState(draft)) {
      showToast({ icon: CheckCircleIcon, tone: 'primary', message: t`Your alerts are saved.` });
      setIsSaved(true);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t`Prayer alerts`} />
      <ScrollView ref={scrollViewRef}>
        <ContentColumn>
          <AlertStatus testChannel={getAlertChannel(expandedPrayer ?? 'fajr', draft) ?? 'adhan'} />
          <PrayerAlertList
            alerts={draft.prayers}
            expandedPrayer={expandedPrayer}
            onExpand={setExpandedPrayer}
            onExpandedLayout={scrollToCard}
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
        </ContentColumn>
      </ScrollView>
      <ActionFooter>
        <Button label={t`Save`} onPress={saveDraft} />
      </ActionFooter>
      <DiscardSheet hasUnsavedChanges={!areAlertSettingsEqual(draft, savedSettings)} />
    </Screen>
  );
}
