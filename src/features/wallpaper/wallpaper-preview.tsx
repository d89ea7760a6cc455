import { useLingui } from '@lingui/react/macro';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKGROUND_SHADES, drawWallpaper, type WallpaperFonts } from '../../components/wallpaper';
import { clampNumber } from '../../domain/math';
import type { Size, Wallpaper, WallpaperContent } from '../../domain/wallpaper';
import { useFormatter } from '../../i18n';
import { COLOR_SCHEMES, createStylesHook, SIZE, SPACING } from '../../ui';
import { BACKGROUND_NAMES } from './background-names';
import { SWATCH_WIDTH } from './background-swatch';
import { SafeZoneOverlay } from './safe-zone-overlay';

// The header, the controls and the buttons, at the default text size.
const CONTROLS_HEIGHT = 326;
// On the shortest screen this cuts a row of controls, which shows that the screen scrolls.
const MIN_HEIGHT = 280;
const MAX_HEIGHT = 680;
const BEZEL_WIDTH = 4;
const SIDE_WIDTH = SIZE.screenMargin + SWATCH_WIDTH + SPACING.sm + BEZEL_WIDTH;
const CORNER_RADIUS = 26;

interface WallpaperPreviewProps {
  wallpaper: Wallpaper;
  /** Null while they load. */
  fonts: WallpaperFonts | null;
}

function usePreviewSize(pixelSize: Size): Size {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const aspectRatio = pixelSize.width / pixelSize.height;
  const freeHeight = frame.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const width = Math.round(
    Math.min(
      clampNumber(freeHeight, MIN_HEIGHT, MAX_HEIGHT) * aspectRatio,
      Math.min(frame.width, SIZE.maxContentWidth) - 2 * SIDE_WIDTH,
    ),
  );
  return { width, height: Math.floor(width / aspectRatio) };
}

function listTexts({ heading, prayerTable, agenda }: WallpaperContent): string[] {
  const texts = [
    heading?.title,
    heading?.subtitle,
    prayerTable?.caption,
    ...(prayerTable?.columns ?? []).map(({ label, time }) => `${label} ${time}`),
    ...(agenda?.rows ?? []).map(({ title, detail }) => `${title} ${detail}`.trim()),
    agenda?.surplusText,
  ];
  return texts.filter((text) => typeof text === 'string');
}

export function WallpaperPreview({ wallpaper, fonts }: WallpaperPreviewProps): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const styles = useStyles();
  const { width, height } = usePreviewSize(wallpaper.pixelSize);
  const backgroundId = wallpaper.background.id;
  const picture = useMemo(
    () =>
      fonts &&
      createPicture((canvas) => drawWallpaper(canvas, width, wallpaper, fonts), { width, height }),
    [fonts, wallpaper, width, height],
  );
  const label = joinDetails([
    t`Wallpaper preview`,
    t(BACKGROUND_NAMES[backgroundId]),
    ...listTexts(wallpaper.content),
  ]);
  return (
    <View accessible role="img" aria-label={label} style={styles.bezel}>
      <View
        style={[
          styles.display,
          { width, height, backgroundColor: BACKGROUND_SHADES[backgroundId] },
        ]}
      >
        {picture ? (
          <Canvas style={{ width, height }}>
            <Picture picture={picture} />
          </Canvas>
        ) : (
          <ActivityIndicator aria-hidden color="white" />
        )}
        <SafeZoneOverlay width={width} height={height} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bezel: {
    alignSelf: 'center',
    padding: BEZEL_WIDTH,
    borderRadius: CORNER_RADIUS + BEZEL_WIDTH,
    backgroundColor: COLOR_SCHEMES.dark.surfaceRaised,
    boxShadow: `0 10px 20px -12px ${colors.scrim}`,
  },
  display: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
}));
