import { useLingui } from '@lingui/react/macro';
import { Stack, useLocalSearchParams } from 'expo-router';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../i18n';
import { useQuranState } from '../../../storage';
import { IconButton, Screen, ScreenHeader, ThemeProvider, useTheme } from '../../../ui';
import { PageNumberSheet } from '../page-number-sheet';
import { QuranFontLoader } from '../typesetting/quran-font';
import { AyahSheet } from './ayah-sheet';
import { ControlBar } from './control-bar';
import { DisplaySheet } from './display-sheet';
import { PageControls } from './page-controls';
import { PageView } from './page-view';
import { usePaperColor } from './paper';
import { TextView } from './text-view';
import { type Reader, useReader } from './use-reader';

// From iOS 26, a swipe anywhere goes back by default. Here it turns the page.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ReaderScreen(): ReactNode {
  const { scheme } = useTheme();
  const { ayahId } = useLocalSearchParams();
  const { pageScheme } = useQuranState('preferences');
  return (
    <ThemeProvider scheme={pageScheme === 'automatic' ? scheme : pageScheme}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {/* A link to another ayah changes the parameters of an open reader. */}
      <ReaderContent key={String(ayahId)} />
    </ThemeProvider>
  );
}

function ReaderContent(): ReactNode {
  const { t } = useLingui();
  const { language } = useFormatter();
  const reader = useReader();
  const { position, selection } = reader;
  const { view } = useQuranState('preferences');
  const isPageView = view === 'page';
  const bar = { isOverlay: isPageView, isVisible: reader.areControlsVisible || !isPageView };
  return (
    <Screen style={{ backgroundColor: usePaperColor() }}>
      <ControlBar edge="top" {...bar}>
        <ScreenHeader title={position.surah.name[language]}>
          <IconButton
            icon={TextAaIcon}
            label={t`Reading options`}
            onPress={() => reader.openSheet('display')}
            testID="reading-options"
          />
        </ScreenHeader>
      </ControlBar>
      <QuranFontLoader>
        {isPageView ? (
          <PageView
            pageNumber={position.pageNumber}
            areControlsVisible={reader.areControlsVisible}
            onTurn={reader.swipeToPage}
            onTap={reader.toggleControls}
            {...selection}
          />
        ) : (
          <TextView
            // A new key mounts the list again at the current ayah.
            key={reader.scrollRequestCount}
            ayahId={position.ayahId}
            onScrollToAyah={position.readTo}
            {...selection}
          />
        )}
      </QuranFontLoader>
      <ControlBar edge="bottom" {...bar}>
        <PageControls
          position={position}
          onStep={reader.stepToPage}
          onPressPage={() => reader.openSheet('page')}
        />
      </ControlBar>
      <ReaderSheets reader={reader} />
    </Screen>
  );
}

function ReaderSheets({ reader }: { reader: Reader }): ReactNode {
  const { t } = useLingui();
  const { sheet, closeSheet } = reader;
  return (
    <>
      <AyahSheet
        ayahId={reader.selectedAyahId}
        isOpen={sheet === 'ayah'}
        onClose={closeSheet}
        onMarkLastRead={reader.position.jumpTo}
      />
      <DisplaySheet isOpen={sheet === 'display'} onClose={closeSheet} />
      <PageNumberSheet
        title={t`Go to a page`}
        submitLabel={t`Open the page`}
        isOpen={sheet === 'page'}
        onClose={closeSheet}
        onSubmit={reader.jumpToPage}
      />
    </>
  );
}
