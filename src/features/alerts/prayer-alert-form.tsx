import { useLingui } from '@lingui/react/macro';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ALERT_MODES,
  type AlertPrayer,
  canMisleadFast,
  MAX_OFFSET_MINUTES,
  type PrayerAlert,
  PRE_ALERT_MINUTES,
} from '../../domain/alerts';
import { useFormatter } from '../../i18n';
import { Banner, SegmentedControl, SelectRow, SPACING, Stepper } from '../../ui';
import { AdhanPreview } from './adhan-preview';
import { MODE_ICONS, MODE_NAMES } from './alert-modes';
import { ControlRow } from './control-row';
import { useDescribeOffset } from './use-describe-offset';

// In a narrower window, four segments with icons do not fit on one line.
const MIN_WIDTH_FOR_ICONS = 375;

interface PrayerAlertFormProps {
  prayer: AlertPrayer;
  alert: PrayerAlert;
  onChange: (alert: PrayerAlert) => void;
}

export function PrayerAlertForm({ prayer, alert, onChange }: PrayerAlertFormProps): ReactNode {
  const { t } = useLingui();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.form}>
      <View style={styles.inset}>
        <SegmentedControl
          label={t`Alert style`}
          options={ALERT_MODES.map((mode) => ({
            value: mode,
            title: t(MODE_NAMES[mode]),
            icon: hasIcons ? MODE_ICONS[mode] : undefined,
          }))}
          selectedValue={alert.mode}
          onSelect={(mode) => onChange({ ...alert, mode })}
        />
      </View>
      {alert.mode !== 'off' && <TimingFields prayer={prayer} alert={alert} onChange={onChange} />}
      {alert.mode === 'sound' && <AdhanPreview />}
    </View>
  );
}

function TimingFields({ prayer, alert, onChange }: PrayerAlertFormProps): ReactNode {
  const { t } = useLingui();
  const { formatSignedNumber } = useFormatter();
  const describeOffset = useDescribeOffset();
  const fastWarning =
    prayer === 'fajr'
      ? t`This alert comes after Fajr has begun. If you are fasting, don’t wait for it to stop eating.`
      : t`This alert comes before Maghrib. If you are fasting, don’t break your fast on it.`;
  return (
    <>
      <ControlRow title={t`Alert time`} subtitle={describeOffset(alert.offsetMinutes)}>
        <Stepper
          label={t`Alert time`}
          value={alert.offsetMinutes}
          valueText={formatSignedNumber(alert.offsetMinutes)}
          minimum={-MAX_OFFSET_MINUTES}
          maximum={MAX_OFFSET_MINUTES}
          onChange={(offsetMinutes) => onChange({ ...alert, offsetMinutes })}
        />
      </ControlRow>
      {canMisleadFast(prayer, alert) && (
        <View style={styles.inset}>
          <Banner icon={WarningIcon} message={fastWarning} />
        </View>
      )}
      <SelectRow
        title={t`Early alert`}
        description={t`A plain tone before this prayer’s alert, so that you can get ready.`}
        options={[
          { value: null, title: t({ message: 'None', context: 'early alert' }) },
          ...PRE_ALERT_MINUTES.map((value) => ({ value, title: describeOffset(-value) })),
        ]}
        selectedValue={alert.preAlertMinutes}
        onSelect={(preAlertMinutes) => onChange({ ...alert, preAlertMinutes })}
        testID="pre-alert"
      />
    </>
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: SPACING.sm },
  inset: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
