import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { CrownBadge } from '../../components/premium/crown-badge';
import { BACKGROUND_SHADES } from '../../components/wallpaper';
import { type BackgroundId, isPremiumBackground } from '../../domain/wallpaper';
import { useFormatter } from '../../i18n';
import { useIsPremium } from '../../storage';
import { createStylesHook, RADIUS, Touchable } from '../../ui';
import { BACKGROUND_NAMES } from './background-names';
import { THUMBNAIL_ASSETS } from './thumbnails';

const THUMBNAIL_SIZE = { width: 52, height: 98 };
const RING_WIDTH = 2;
// The selection ring and a gap of the same width.
const THUMBNAIL_INSET = 2 * RING_WIDTH;
const BADGE_INSET = 5;

export const SWATCH_WIDTH = THUMBNAIL_SIZE.width + 2 * THUMBNAIL_INSET;

interface BackgroundSwatchProps {
  backgroundId: BackgroundId;
  isSelected: boolean;
  onPress: () => void;
}

/** In a short column it shrinks, and crops the top of its thumbnail. */
export function BackgroundSwatch({
  backgroundId,
  isSelected,
  onPress,
}: BackgroundSwatchProps): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const styles = useStyles();
  const name = t(BACKGROUND_NAMES[backgroundId]);
  const isLocked = !useIsPremium() && isPremiumBackground(backgroundId);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? joinDetails([name, t`Premium`]) : name}
      hasHaptic
      onPress={onPress}
      style={[styles.swatch, isSelected && styles.selectedSwatch]}
      testID={`background-${backgroundId}`}
    >
      <View style={[styles.frame, { backgroundColor: BACKGROUND_SHADES[backgroundId] }]}>
        <Image source={THUMBNAIL_ASSETS[backgroundId]} style={styles.thumbnail} />
      </View>
      {isLocked && <CrownBadge inset={BADGE_INSET} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  swatch: {
    width: SWATCH_WIDTH,
    height: THUMBNAIL_SIZE.height + 2 * THUMBNAIL_INSET,
    flexShrink: 1,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  selectedSwatch: { borderColor: colors.primary },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.button - THUMBNAIL_INSET,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  thumbnail: { ...THUMBNAIL_SIZE, position: 'absolute', bottom: 0 },
}));
