import { useLingui } from '@lingui/react/macro';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { convertToArabicDigits, LANGUAGES } from '../../domain/text';
import { LANGUAGE_NAMES, useFormatter } from '../../i18n';
import { type Settings, useSetting, useStores } from '../../storage';
import { type RowLabelProps, type SelectOption, SelectRow } from '../../ui';

const SAMPLE_DIGITS = '0123456789';

type DisplayKey = 'language' | 'digits' | 'timeFormat' | 'appearance';

interface SettingRowProps<Key extends DisplayKey> extends RowLabelProps {
  settingKey: Key;
  options: SelectOption<Settings[Key]>[];
}

function SettingRow<Key extends DisplayKey>({
  settingKey,
  ...row
}: SettingRowProps<Key>): ReactNode {
  const { settings } = useStores();
  const selectedValue = useSetting(settingKey);
  return (
    <SelectRow
      {...row}
      selectedValue={selectedValue}
      onSelect={(value) => settings.updateState({ [settingKey]: value })}
      testID={settingKey}
    />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useLingui();
  const options = LANGUAGES.map((language) => ({
    value: language,
    title: LANGUAGE_NAMES[language],
  }));
  return (
    <SettingRow settingKey="language" icon={TranslateIcon} title={t`Language`} options={options} />
  );
}

export function DigitsRow(): ReactNode {
  const { t } = useLingui();
  return (
    <SettingRow
      settingKey="digits"
      icon={HashIcon}
      title={t`Digits`}
      options={[
        { value: 'automatic', title: t`By language` },
        { value: 'latin', title: t`Western`, subtitle: SAMPLE_DIGITS },
        {
          value: 'arabic',
          title: t`Eastern Arabic`,
          subtitle: convertToArabicDigits(SAMPLE_DIGITS),
        },
      ]}
    />
  );
}

export function TimeFormatRow(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const getTitle = (hourCount: string): string => t`${hourCount}-hour`;
  return (
    <SettingRow
      settingKey="timeFormat"
      icon={ClockIcon}
      title={t`Time format`}
      options={[
        { value: '12h', title: getTitle(formatNumber(12)) },
        { value: '24h', title: getTitle(formatNumber(24)) },
      ]}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useLingui();
  return (
    <SettingRow
      settingKey="appearance"
      icon={CircleHalfIcon}
      title={t`Appearance`}
      options={[
        { value: 'system', title: t`System` },
        { value: 'light', title: t`Light` },
        { value: 'dark', title: t`Dark` },
      ]}
    />
  );
}
