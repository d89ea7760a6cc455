import { useLingui } from '@lingui/react/macro';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BACKGROUND_SHADES } from '../../components/wallpaper';
import { BACKGROUND_IDS, type BackgroundId, isPremiumBackground } from '../../domain/wallpaper';
import { useFormatter } from '../../i18n';
import { useIsPremium } from '../../storage';
import { createStylesHook, Icon, RADIUS, SIZE, SPACING, Touchable } from '../../ui';
import { BACKGROUND_NAMES } from './background-names';
import { useThumbnails } from './use-thumbnails';

const RING_WIDTH = 2;
const RING_GAP = 1;
const THUMBNAIL_HEIGHT = 60;
const BADGE_ICON_SIZE = 10;
const ONE_ROW_MIN_WIDTH = BACKGROUND_IDS.length * SIZE.touchTarget + 2 * SPACING.xs;
const ONE_ROW_MAX_WIDTH = 440;

interface BackgroundPickerProps {
  selectedId: BackgroundId;
  onSelect: (backgroundId: BackgroundId) => void;
}

/** One row, which can extend into the screen's margins, or two rows on the narrowest phones. */
export function BackgroundPicker({ selectedId, onSelect }: BackgroundPickerProps): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const thumbnailUris = useThumbnails();
  const fitsOneRow = useSafeAreaFrame().width >= ONE_ROW_MIN_WIDTH;
  return (
    <View
      role="radiogroup"
      aria-label={t`Background`}
      style={[styles.row, !fitsOneRow && styles.twoRows]}
    >
      {BACKGROUND_IDS.map((id) => {
        const name = t(BACKGROUND_NAMES[id]);
        const isLocked = isPremiumBackground(id) && !isPremium;
        const uri = thumbnailUris[id];
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            aria-label={isLocked ? joinDetails([name, t`Premium`]) : name}
            hasHaptic
            onPress={() => onSelect(id)}
            style={[styles.swatch, id === selectedId && styles.selectedSwatch]}
            testID={`background-${id}`}
          >
            <View style={[styles.frame, { backgroundColor: BACKGROUND_SHADES[id] }]}>
              {uri !== undefined && (
                <Image source={{ uri }} style={styles.thumbnail} testID={`thumbnail-${id}`} />
              )}
            </View>
            {isLocked && (
              <View style={styles.badge}>
                <Icon glyph={CrownSimpleIcon} color="accent" size={BADGE_ICON_SIZE} weight="fill" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    width: '100%',
    minWidth: BACKGROUND_IDS.length * SIZE.touchTarget,
    maxWidth: ONE_ROW_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  twoRows: {
    minWidth: 0,
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxxl,
    rowGap: SPACING.sm,
  },
  swatch: {
    width: SIZE.touchTarget,
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selectedSwatch: { borderColor: colors.primary },
  frame: {
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.control - RING_WIDTH - RING_GAP,
  },
  thumbnail: { width: '100%', height: '100%' },
  badge: {
    position: 'absolute',
    top: -RING_WIDTH,
    end: -RING_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentContainer,
  },
}));
