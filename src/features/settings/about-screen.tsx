import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import appIcon from '../../../assets/images/splash-icon.png';
import packageManifest from '../../../package.json';
import { useOpenLink } from '../../components';
import {
  BrandCard,
  LinkRow,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  SPACING,
  Text,
} from '../../ui';
import { CREDITS } from './credits';

export function AboutScreen(): ReactNode {
  const { t } = useLingui();
  const { openUrl } = useOpenLink();
  return (
    <Screen>
      <ScreenHeader title={t`About and privacy`} />
      <ScreenScrollView>
        <AppIdentity />
        <Section title={t`Privacy`}>
          <RowGroup>
            <Row
              icon={EyeSlashIcon}
              title={t`No ads, no tracking, no account`}
              subtitle={t`The app collects nothing about you.`}
            />
            <Row
              icon={MapPinIcon}
              title={t`Your location stays on your phone`}
              subtitle={t`Prayer times and city names are worked out offline.`}
            />
            <Row
              icon={DeviceMobileIcon}
              title={t`Your data stays on your phone`}
              subtitle={t`It is left out of cloud backups too.`}
            />
            <LinkRow
              icon={ShieldCheckIcon}
              title={t`Privacy policy`}
              onPress={() => router.push('/privacy')}
            />
          </RowGroup>
        </Section>
        <Section title={t`Data and credits`}>
          <RowGroup>
            {CREDITS.map(({ subject, source, url }) => (
              <LinkRow
                key={url}
                title={t(subject)}
                subtitle={source}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

function AppIdentity(): ReactNode {
  const { t } = useLingui();
  // Always in Latin digits: the Arabic-Indic zero looks like the dots between the numbers.
  const { version } = packageManifest;
  return (
    <BrandCard accessible style={styles.identity}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text variant="headline" isCentered>{t`Islamic Prayer Calendar`}</Text>
      <Text variant="caption" color="textSecondary" isCentered>{t`Version ${version}`}</Text>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: SPACING.sm },
  icon: { width: 88, height: 88, alignSelf: 'center', marginBottom: SPACING.sm },
});
