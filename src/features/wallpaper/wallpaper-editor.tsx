import { type ReactNode, useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CalendarSwitch } from '../../components';
import { OrganizerError } from '../../components/events';
import type { WallpaperFonts } from '../../components/wallpaper';
import { getElement, getModulo } from '../../domain/math';
import { BACKGROUND_IDS, type BackgroundId, getBackgroundChanges } from '../../domain/wallpaper';
import { useOrganizer, useStores, useWallpaperConfig } from '../../storage';
import { ContentColumn, SPACING, SwipeArea } from '../../ui';
import { BackgroundPicker } from './background-picker';
import { DailyRefreshSection } from './daily-refresh-section';
import { ElementChips } from './element-chips';
import { ExportButtons } from './export-buttons';
import { useStudioWallpaper } from './use-studio-wallpaper';
import { WallpaperPreview } from './wallpaper-preview';

interface WallpaperEditorProps {
  /** Null while they load. */
  fonts: WallpaperFonts | null;
  onOpenHelp: () => void;
}

export function WallpaperEditor({ fonts, onOpenHelp }: WallpaperEditorProps): ReactNode {
  const { updateState: updateConfig } = useStores().wallpaper;
  const { backgroundId, dominantCalendar, elements, isDailyRefreshOn } = useWallpaperConfig();
  const wallpaper = useStudioWallpaper();
  // A control shows its new state at once, and the drawing follows.
  const previewedWallpaper = useDeferredValue(wallpaper);
  const hasOrganizerFailed = useOrganizer().status === 'failed';
  const scrollViewRef = useRef<ScrollView>(null);
  const wasRefreshOnRef = useRef(isDailyRefreshOn);

  // The rows that turning the refresh on adds lie below the visible area.
  function revealRefreshRows(): void {
    if (isDailyRefreshOn && !wasRefreshOnRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    wasRefreshOnRef.current = isDailyRefreshOn;
  }

  function selectBackground(id: BackgroundId): void {
    updateConfig(getBackgroundChanges(id));
  }

  function stepBackground(step: number): void {
    const index = getModulo(BACKGROUND_IDS.indexOf(backgroundId) + step, BACKGROUND_IDS.length);
    selectBackground(getElement(BACKGROUND_IDS, index));
  }

  return (
    <>
      <ScrollView ref={scrollViewRef} onContentSizeChange={revealRefreshRows}>
        <ContentColumn style={styles.content}>
          {hasOrganizerFailed && <OrganizerError isCompact />}
          <View>
            <SwipeArea onSwipe={stepBackground} testID="preview-swipe">
              <WallpaperPreview wallpaper={previewedWallpaper} fonts={fonts} />
            </SwipeArea>
            <BackgroundPicker selectedId={backgroundId} onSelect={selectBackground} />
          </View>
          <CalendarSwitch
            calendar={dominantCalendar}
            onChange={(calendar) => updateConfig({ dominantCalendar: calendar })}
          />
          <ElementChips
            elements={elements}
            onChange={(changedElements) => updateConfig({ elements: changedElements })}
          />
          <DailyRefreshSection onOpenHelp={onOpenHelp} />
        </ContentColumn>
      </ScrollView>
      <ExportButtons wallpaper={wallpaper} fonts={fonts} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: SPACING.xs },
});
