import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PRAYER_ICONS, useToday } from '../../components';
import {
  calculatePrayerDay,
  getDefaultPrayerSettings,
  MAX_CORRECTION_MINUTES,
  PRAYER_TIME_NAMES,
  type PrayerTimeName,
} from '../../domain/prayer';
import { PRAYER_NAMES, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import {
  Button,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  Stepper,
} from '../../ui';

export function CorrectionsScreen(): ReactNode {
  const { t } = useLingui();
  const { formatSignedNumber, formatTime } = useFormatter();
  const { settings } = useStores();
  const location = useSavedLocation();
  const prayerSettings = useSetting('prayer');
  const { correctionMinutes } = prayerSettings;
  const day = calculatePrayerDay(useToday(location.timeZone), location, prayerSettings);

  function saveCorrection(name: PrayerTimeName, minutes: number): void {
    settings.updatePrayerSettings({ correctionMinutes: { ...correctionMinutes, [name]: minutes } });
  }

  function resetCorrections(): void {
    const defaults = getDefaultPrayerSettings(location.countryCode);
    settings.updatePrayerSettings({ correctionMinutes: defaults.correctionMinutes });
  }

  return (
    <Screen>
      <ScreenHeader title={t`Match my mosque`} />
      <ScreenScrollView>
        <Section
          title={t`Minutes to add or subtract`}
          footnote={t`If your mosque’s timetable differs by a few minutes, correct it here. The change applies to every day, and stays when you travel.`}
        >
          <RowGroup>
            {PRAYER_TIME_NAMES.map((name) => (
              <Row
                key={name}
                icon={PRAYER_ICONS[name]}
                title={t(PRAYER_NAMES[name])}
                subtitle={formatTime(day[name], location.timeZone)}
              >
                <Stepper
                  label={t(PRAYER_NAMES[name])}
                  value={correctionMinutes[name]}
                  valueText={formatSignedNumber(correctionMinutes[name])}
                  minimum={-MAX_CORRECTION_MINUTES}
                  maximum={MAX_CORRECTION_MINUTES}
                  onChange={(minutes) => saveCorrection(name, minutes)}
                />
              </Row>
            ))}
          </RowGroup>
        </Section>
        {Object.values(correctionMinutes).some(Boolean) && (
          <Button
            label={t`Remove all corrections`}
            variant="secondary"
            onPress={resetCorrections}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
