import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AlertPrayer } from '../../domain/alerts';
import { PRAYER_NAMES } from '../../i18n';
import { useAlertSettings } from '../../storage';
import { type ColorName, Icon, SIZE, Touchable } from '../../ui';
import { MODE_ICONS, MODE_NAMES } from './alert-modes';

const MODE_ICON_SIZE = 19;

export function openPrayerAlert(prayer: AlertPrayer): void {
  router.navigate({ pathname: '/alerts', params: { prayer } });
}

interface AlertModeButtonProps {
  prayer: AlertPrayer;
  color: ColorName;
}

/** Shows the mode of a prayer's alert and opens its settings. */
export function AlertModeButton({ prayer, color }: AlertModeButtonProps): ReactNode {
  const { t } = useLingui();
  const { mode } = useAlertSettings().prayers[prayer];
  const prayerName = t(PRAYER_NAMES[prayer]);
  const modeName = t(MODE_NAMES[mode]);
  return (
    <Touchable
      aria-label={t`Alert for ${prayerName}: ${modeName}`}
      onPress={() => openPrayerAlert(prayer)}
      style={styles.button}
    >
      <Icon glyph={MODE_ICONS[mode]} color={color} size={MODE_ICON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
