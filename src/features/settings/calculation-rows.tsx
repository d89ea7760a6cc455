import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { GlobeHemisphereEastIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereEast';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';

import { PRAYER_ICONS } from '../../components';
import { ASR_FACTORS, HIGH_LATITUDE_RULES } from '../../domain/prayer';
import { METHOD_NAMES, useCityName, useFormatter } from '../../i18n';
import { useSetting, useStores } from '../../storage';
import { LinkRow, SelectRow } from '../../ui';
import { useDescribeTimes } from './use-describe-times';

export function LocationRow(): ReactNode {
  const { t } = useLingui();
  const cityName = useCityName();
  return (
    <LinkRow
      icon={MapPinIcon}
      title={t`Location`}
      value={cityName}
      onPress={() => router.push('/settings/location')}
    />
  );
}

export function MethodRow(): ReactNode {
  const { t } = useLingui();
  const { methodId } = useSetting('prayer');
  return (
    <LinkRow
      icon={PRAYER_ICONS.sunrise}
      title={t`Method`}
      value={t(METHOD_NAMES[methodId])}
      onPress={() => router.push('/method')}
    />
  );
}

export function AsrSchoolRow(): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const prayerSettings = useSetting('prayer');
  const describeTimes = useDescribeTimes();
  const titles = { 1: t`Standard`, 2: t`Hanafi` };
  return (
    <SelectRow
      icon={PRAYER_ICONS.asr}
      title={t`Asr`}
      description={t`The standard time is that of the Shafi’i, Maliki and Hanbali schools. In the Hanafi school Asr begins later.`}
      options={ASR_FACTORS.map((asrFactor) => ({
        value: asrFactor,
        title: titles[asrFactor],
        subtitle: describeTimes({ asrFactor }, ['asr']),
      }))}
      selectedValue={prayerSettings.asrFactor}
      onSelect={(asrFactor) => settings.updatePrayerSettings({ asrFactor })}
      testID="asr-school"
    />
  );
}

export function HighLatitudeRow(): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const prayerSettings = useSetting('prayer');
  const describeTimes = useDescribeTimes();
  const titles = {
    angle: t`Twilight angle`,
    middle: t`Middle of the night`,
    seventh: t`Seventh of the night`,
  };
  return (
    <SelectRow
      icon={GlobeHemisphereEastIcon}
      title={t`High latitudes`}
      description={t`Far from the equator, twilight can last all night in summer. There, this rule sets a limit for Fajr and Isha. It changes nothing elsewhere.`}
      options={HIGH_LATITUDE_RULES.map((highLatitudeRule) => ({
        value: highLatitudeRule,
        title: titles[highLatitudeRule],
        subtitle: describeTimes({ highLatitudeRule }, ['fajr', 'isha']),
      }))}
      selectedValue={prayerSettings.highLatitudeRule}
      onSelect={(highLatitudeRule) => settings.updatePrayerSettings({ highLatitudeRule })}
      testID="high-latitude-rule"
    />
  );
}

export function CorrectionsRow(): ReactNode {
  const { t } = useLingui();
  const count = Object.values(useSetting('prayer').correctionMinutes).filter(Boolean).length;
  const countText = useFormatter().formatNumber(count);
  return (
    <LinkRow
      icon={SlidersHorizontalIcon}
      title={t`Match my mosque`}
      value={
        count === 0
          ? undefined
          : t`${plural(count, { one: `${countText} change`, other: `${countText} changes` })}`
      }
      onPress={() => router.push('/settings/corrections')}
    />
  );
}
