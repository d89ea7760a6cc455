import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { type AyahId, getAyahText, locateAyah } from '../../../domain/quran';
import { convertToArabicDigits } from '../../../domain/text';
import { loadQuranMetadata, loadQuranText } from '../../../storage';
import { createStylesHook } from '../../../ui';
import { useBookmark } from './use-bookmark';

export interface AyahSelection {
  highlightedAyahId: AyahId | null;
  onSelectAyah: (ayahId: AyahId) => void;
}

interface AyahTargetProps extends AyahSelection {
  ayahId: AyahId;
  /** A later line of an ayah. Screen readers skip it, since the first line has the whole text. */
  isContinuation?: boolean;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The area of an ayah: its highlight, its long press and its text for screen readers. */
export function AyahTarget({
  ayahId,
  isContinuation = false,
  highlightedAyahId,
  onSelectAyah,
  style,
  children,
}: AyahTargetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { isBookmarked } = useBookmark(ayahId);
  const { surah, ayahNumber } = locateAyah(loadQuranMetadata(), ayahId);
  return (
    <Pressable
      role="article"
      aria-hidden={isContinuation}
      aria-label={`${getAyahText(loadQuranText(), ayahId)} (${convertToArabicDigits(String(ayahNumber))})`}
      accessibilityActions={[{ name: 'longpress', label: t`Ayah options` }]}
      accessibilityLanguage="ar"
      accessible={!isContinuation}
      onAccessibilityAction={() => onSelectAyah(ayahId)}
      onLongPress={() => onSelectAyah(ayahId)}
      style={[
        style,
        isBookmarked && styles.bookmarked,
        ayahId === highlightedAyahId && styles.highlighted,
      ]}
      tabIndex={-1}
      testID={`ayah-${surah.number}-${ayahNumber}`}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bookmarked: { backgroundColor: colors.accentContainer },
  highlighted: { backgroundColor: colors.primaryContainer },
}));
