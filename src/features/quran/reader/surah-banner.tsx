import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { createRange } from '../../../domain/math';
import type { Surah } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { BackdropSvg, createStarPath, Text, useTheme } from '../../../ui';
import { usePaperColor } from './paper';

const CARTOUCHE_WIDTH_RATIO = 0.46;
const FONT_SIZE_RATIO = 0.5;
const CORNER_RADIUS = 6;
const INSET = 4;

interface BannerSize {
  width: number;
  height: number;
}

/** Returns the outline around the name, which is pointed at both ends. */
function createCartouchePath({ width, height }: BannerSize): string {
  const tipWidth = height * 0.7;
  const tipHeight = height / 2 - INSET;
  const sideWidth = width * CARTOUCHE_WIDTH_RATIO - 2 * tipWidth;
  return [
    `M${(width - sideWidth) / 2} ${INSET}h${sideWidth}`,
    `q${tipWidth * 0.65} 0 ${tipWidth} ${tipHeight}`,
    `q${-tipWidth * 0.35} ${tipHeight} ${-tipWidth} ${tipHeight}h${-sideWidth}`,
    `q${-tipWidth * 0.65} 0 ${-tipWidth} ${-tipHeight}`,
    `q${tipWidth * 0.35} ${-tipHeight} ${tipWidth} ${-tipHeight}Z`,
  ].join('');
}

/** Returns a row of nested stars on each side of the cartouche. */
function createStarRowsPath({ width, height }: BannerSize): string {
  const diameter = height - 2.5 * INSET;
  const panelWidth = (width * (1 - CARTOUCHE_WIDTH_RATIO)) / 2;
  const starCount = Math.floor((panelWidth - INSET) / diameter);
  return createRange(starCount)
    .map((index) => panelWidth / 2 + (index - (starCount - 1) / 2) * diameter)
    .flatMap((x) => [x, width - x])
    .map(
      (x) =>
        createStarPath(x, height / 2, diameter / 2) + createStarPath(x, height / 2, diameter / 5),
    )
    .join('');
}

export function SurahBanner({ surah, ...size }: BannerSize & { surah: Surah }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const paperColor = usePaperColor();
  const surahName = surah.name[useFormatter().language];
  const outline = { stroke: colors.accent, strokeOpacity: 0.6 };
  return (
    <View style={[styles.banner, size]}>
      <BackdropSvg>
        <Rect
          transform="translate(0.5 0.5)"
          width={size.width - 1}
          height={size.height - 1}
          rx={CORNER_RADIUS}
          fill={colors.accentContainer}
          {...outline}
        />
        <Path d={createStarRowsPath(size)} fill="none" strokeWidth={0.8} {...outline} />
        <Path d={createCartouchePath(size)} fill={paperColor} {...outline} />
      </BackdropSvg>
      <Text
        role="heading"
        aria-label={t`Surah ${surahName}`}
        allowFontScaling={false}
        font="serif"
        color="primary"
        isCentered
        style={{ fontSize: size.height * FONT_SIZE_RATIO, lineHeight: size.height }}
      >
        {`سورة ${surah.name.ar}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'center', justifyContent: 'center' },
});
