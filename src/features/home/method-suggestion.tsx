import { useLingui } from '@lingui/react/macro';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import type { ReactNode } from 'react';

import { findConventionAfterMove } from '../../domain/prayer';
import { METHOD_NAMES } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import { Banner } from '../../ui';

/** Offers the local method after a move to a country that has another one. */
export function MethodSuggestion(): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const { countryCode, name } = useSavedLocation();
  const { methodId } = useSetting('prayer');
  const cityName = name[useSetting('language')];
  const convention = findConventionAfterMove(
    methodId,
    useSetting('methodCountryCode'),
    countryCode,
  );
  if (convention === null) {
    return null;
  }
  const methodName = t(METHOD_NAMES[convention.methodId]);
  return (
    <Banner
      icon={AirplaneTiltIcon}
      message={t`Timetables in ${cityName} use another method: ${methodName}.`}
      actions={[
        { label: t`Keep my method`, onPress: () => settings.updatePrayerSettings({ methodId }) },
        { label: t`Switch`, onPress: () => settings.updatePrayerSettings(convention) },
      ]}
    />
  );
}
