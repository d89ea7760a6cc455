import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../components';
import { getEntitledBackground } from '../../domain/wallpaper';
import { useFormatter } from '../../i18n';
import { useServices } from '../../services';
import {
  useHasWallpaperRefreshFailed,
  useIsPremium,
  usePhoneTimeZone,
  useReadyImageCount,
  useStores,
  useWallpaperConfig,
} from '../../storage';
import { Banner, LinkRow, RowGroup, SwitchRow } from '../../ui';
import { BACKGROUND_NAMES } from './background-names';

function useProgressText(): string {
  const { t } = useLingui();
  const dayCount = useReadyImageCount(useToday(usePhoneTimeZone()));
  const dayText = useFormatter().formatNumber(dayCount);
  return dayCount === 0
    ? t`Preparing your wallpapers…`
    : t`${plural(dayCount, { one: 'Ready for today', other: `Ready for ${dayText} days` })}`;
}

export function DailyRefreshSection({ onOpenHelp }: { onOpenHelp: () => void }): ReactNode {
  const { t } = useLingui();
  const { device } = useServices();
  const { wallpaper } = useStores();
  const config = useWallpaperConfig();
  const progressText = useProgressText();
  const hasFailed = useHasWallpaperRefreshFailed();
  const entitledId = getEntitledBackground(config, useIsPremium());
  const backgroundName = t(BACKGROUND_NAMES[entitledId]);
  const isOn = config.isDailyRefreshOn;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={ArrowsClockwiseIcon}
          title={t`Refresh every day`}
          subtitle={isOn && !hasFailed ? progressText : undefined}
          isOn={isOn}
          onChange={(isDailyRefreshOn) => wallpaper.updateState({ isDailyRefreshOn })}
          testID="daily-refresh"
        />
        {isOn && device.platform === 'ios' && (
          <LinkRow icon={LightningIcon} title={t`Set up the shortcut`} onPress={onOpenHelp} />
        )}
      </RowGroup>
      {hasFailed && (
        <View testID="refresh-failure">
          <Banner
            icon={WarningCircleIcon}
            tone="danger"
            message={t`The daily refresh didn’t finish. Make sure your phone has free space. It will try again when you return to the app.`}
          />
        </View>
      )}
      {isOn && entitledId !== config.backgroundId && (
        <Banner
          icon={CrownSimpleIcon}
          message={t`This background needs Premium, so the daily refresh uses “${backgroundName}”.`}
        />
      )}
    </>
  );
}
