import { useLingui } from '@lingui/react/macro';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useOpenLink } from '../../components';
import { Kaaba } from '../../components/qibla/kaaba';
import { Button, type IconGlyph, StatusView, useTheme } from '../../ui';
import type { QiblaState } from './use-qibla';

interface NearKaabaViewProps {
  status: Exclude<QiblaState['status'], 'found'>;
  onRequestPosition: () => void;
}

const KaabaGlyph: IconGlyph = ({ size }) => <Kaaba size={Number(size)} />;

/** Explains why there is no direction near the Kaaba, and how to get one. */
export function NearKaabaView({ status, onRequestPosition }: NearKaabaViewProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { openAppSettings } = useOpenLink();

  if (status === 'atKaaba') {
    return (
      <StatusView
        icon={KaabaGlyph}
        title={t`You are at the Sacred Mosque`}
        message={t`Face the Kaaba itself, or follow the rows of worshippers. May Allah accept your prayer.`}
      />
    );
  }
  if (status === 'locating') {
    return (
      <StatusView
        icon={GpsFixIcon}
        title={t`Finding your precise location…`}
        message={t`This close to the Kaaba, the direction changes from street to street.`}
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
      </StatusView>
    );
  }

  const messages = {
    denied: t`This close to the Kaaba, the direction changes from street to street. Allow the app to use your location.`,
    disabled: t`This close to the Kaaba, the direction changes from street to street. Turn on location on your phone, then try again.`,
    unavailable: t`Your phone couldn’t find your location. Go outside or near a window, then try again.`,
    imprecise: t`Your location is too approximate this close to the Kaaba. Allow precise location in your phone’s settings, or try again outside.`,
  };
  return (
    <StatusView icon={GpsSlashIcon} title={t`Precise location needed`} message={messages[status]}>
      <Button
        label={status === 'denied' ? t`Use my location` : t`Try again`}
        onPress={onRequestPosition}
      />
      {(status === 'denied' || status === 'imprecise') && (
        <Button label={t`Open phone settings`} variant="secondary" onPress={openAppSettings} />
      )}
    </StatusView>
  );
}
