import { useLingui } from '@lingui/react/macro';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { WallpaperFonts } from '../../components/wallpaper';
import { isPremiumBackground, type Wallpaper } from '../../domain/wallpaper';
import { useServices } from '../../services';
import { useIsPremium } from '../../storage';
import { Button, ContentColumn, SPACING, useBottomPadding } from '../../ui';
import { usePremiumGate } from '../premium';
import { type ExportTarget, useWallpaperExport } from './use-wallpaper-export';

// On a narrower screen, Android's two buttons fit on one line only at the compact size.
const TWO_BUTTONS_MIN_WIDTH = 390;

interface ExportButtonsProps {
  wallpaper: Wallpaper;
  /** Null while they load. */
  fonts: WallpaperFonts | null;
}

export function ExportButtons({ wallpaper, fonts }: ExportButtonsProps): ReactNode {
  const { t } = useLingui();
  const canApply = useServices().device.platform === 'android';
  const isCompact = useSafeAreaFrame().width < TWO_BUTTONS_MIN_WIDTH && canApply;
  const bottomPadding = useBottomPadding();
  const runWithPremium = usePremiumGate();
  const { busyTarget, exportWallpaper } = useWallpaperExport();
  const isLocked = !useIsPremium() && isPremiumBackground(wallpaper.background.id);
  const isDisabled = fonts === null || busyTarget !== null;

  function requestExport(target: ExportTarget): void {
    if (fonts === null) {
      return;
    }
    const startExport = (): void => void exportWallpaper({ target, wallpaper, fonts });
    if (isLocked) {
      runWithPremium(startExport);
    } else {
      startExport();
    }
  }

  return (
    <ContentColumn style={[styles.footer, bottomPadding]}>
      <View style={styles.cell}>
        <Button
          label={busyTarget === 'photoLibrary' ? t`Saving…` : t`Save to photos`}
          icon={isLocked ? CrownSimpleIcon : DownloadSimpleIcon}
          variant={canApply ? 'secondary' : 'primary'}
          isBusy={busyTarget === 'photoLibrary'}
          isCompact={isCompact}
          isDisabled={isDisabled}
          onPress={() => requestExport('photoLibrary')}
          testID="save-wallpaper"
        />
      </View>
      {canApply && (
        <View style={styles.cell}>
          <Button
            label={t`Apply now`}
            icon={isLocked ? CrownSimpleIcon : DeviceMobileIcon}
            isBusy={busyTarget === 'lockScreen'}
            isCompact={isCompact}
            isDisabled={isDisabled}
            onPress={() => requestExport('lockScreen')}
            testID="apply-wallpaper"
          />
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
