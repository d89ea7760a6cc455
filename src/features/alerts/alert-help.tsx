import { useLingui } from '@lingui/react/macro';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { LinkRow, Row, RowGroup, Section, SwitchRow } from '../../ui';
import { useSystemAction } from './use-system-action';

export function IosAlertHelp(): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`On this phone`}>
      <RowGroup testID="alert-help">
        <Row
          icon={TimerIcon}
          title={t`The adhan is shortened`}
          subtitle={t`iOS limits an alert’s sound to thirty seconds. Tap the alert to hear the whole adhan.`}
        />
        <Row
          icon={SpeakerSlashIcon}
          title={t`The mute switch silences it`}
          subtitle={t`Keep the ringer on, and allow Time Sensitive notifications in each Focus.`}
        />
        <Row
          icon={ArrowsClockwiseIcon}
          title={t`Open the app once a week`}
          subtitle={t`That renews the schedule. You get a notice before it runs out.`}
        />
      </RowGroup>
    </Section>
  );
}

interface AndroidAlertHelpProps {
  usesAlarmVolume: boolean;
  onChangeAlarmVolume: (usesAlarmVolume: boolean) => void;
}

export function AndroidAlertHelp({
  usesAlarmVolume,
  onChangeAlarmVolume,
}: AndroidAlertHelpProps): ReactNode {
  const { t } = useLingui();
  const { notifications } = useServices();
  const runSystemAction = useSystemAction();
  return (
    <Section
      title={t`On this phone`}
      footnote={t`Opening the notification shade, or another notification’s sound, stops the adhan.`}
    >
      <RowGroup testID="alert-help">
        <SwitchRow
          icon={AlarmIcon}
          title={t`Adhan at alarm volume`}
          subtitle={t`Some phones still mute it in silent mode.`}
          isOn={usesAlarmVolume}
          onChange={onChangeAlarmVolume}
        />
        <LinkRow
          icon={BatteryHighIcon}
          title={t`Battery optimization`}
          subtitle={t`If alerts are late or missing, turn it off for this app.`}
          onPress={() => runSystemAction(notifications.openSystemSettings('batteryOptimization'))}
        />
        <LinkRow
          icon={TimerIcon}
          title={t`Alarms and reminders`}
          subtitle={t`If this app is listed there, keep it allowed so that alerts come on the minute.`}
          onPress={() => runSystemAction(notifications.openSystemSettings('exactAlarms'))}
        />
      </RowGroup>
    </Section>
  );
}
