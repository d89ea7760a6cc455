import { useLingui } from '@lingui/react/macro';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import type { ReactNode } from 'react';

import { findConventionAfterMove } from '../../domain/prayer';
import { METHOD_NAMES, useCityName } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import { Banner } from '../../ui';

/** Offers the local method after a move to a country that has another one. */
export function MethodSuggestion(): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const { countryCode } = useSavedLocation();
  const { asrFactor, methodId } = useSetting('prayer');
  const cityName = useCityName();
  const convention = findConventionAfterMove(
    methodId,
    useSetting('methodCountryCode'),
    countryCode,
  );
  if (convention === null) {
    return null;
  }
  const methodName = t(METHOD_NAMES[convention.methodId]);
  const messagesWithAsr = {
    1: t`The suggested method for ${cityName} is ${methodName}, with the standard Asr.`,
    2: t`The suggested method for ${cityName} is ${methodName}, with the Hanafi Asr.`,
  };
  return (
    <Banner
      icon={AirplaneTiltIcon}
      message={
        convention.asrFactor === asrFactor
          ? t`The suggested method for ${cityName} is ${methodName}.`
          : messagesWithAsr[convention.asrFactor]
      }
      actions={[
        { label: t`Keep my method`, onPress: () => settings.updatePrayerSettings({ methodId }) },
        { label: t`Switch`, onPress: () => settings.updatePrayerSettings(convention) },
      ]}
    />
  );
}
