import { useLingui } from '@lingui/react/macro';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactNode } from 'react';

import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  StatusView,
  useSheetState,
} from '../../ui';
import { HelpSheet } from './help-sheet';
import { useWallpaperFonts } from './use-wallpaper-fonts';
import { WallpaperEditor } from './wallpaper-editor';

export function StudioScreen(): ReactNode {
  const { t } = useLingui();
  const { fonts, hasFailed, retryLoading } = useWallpaperFonts();
  const [helpSheet, openHelp] = useSheetState();
  return (
    <Screen>
      <ScreenHeader title={t`Lock screen studio`}>
        <IconButton icon={QuestionIcon} label={t`Help`} onPress={openHelp} testID="studio-help" />
      </ScreenHeader>
      {hasFailed ? (
        <ScreenScrollView>
          <StatusView
            icon={ImageBrokenIcon}
            title={t`The wallpaper couldn’t be drawn`}
            message={t`Your choices are safe. Make sure your phone has free space, then try again.`}
          >
            <Button label={t`Try again`} onPress={retryLoading} />
          </StatusView>
        </ScreenScrollView>
      ) : (
        <WallpaperEditor fonts={fonts} onOpenHelp={openHelp} />
      )}
      <HelpSheet {...helpSheet} />
    </Screen>
  );
}
