import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ListIcon } from 'phosphor-react-native/src/icons/List';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isNextKhatmaPage, PAGE_COUNT } from '../../../domain/quran';
import {
  Button,
  ContentColumn,
  IconButton,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { type CurrentKhatma, useKhatma } from '../khatma/use-khatma';
import { useQuranLabels } from '../use-quran-labels';
import { useBookmark } from './use-bookmark';
import type { ReadingPosition } from './use-reading-position';

// Keeps the label on one line between the four buttons of the narrowest screen.
const MAX_PAGE_LABEL_FONT_SCALE = 1.15;

interface PageControlsProps {
  position: ReadingPosition;
  onStep: (pageNumber: number) => void;
  onPressPage: () => void;
}

export function PageControls(props: PageControlsProps): ReactNode {
  const { t } = useLingui();
  const { ayahId, pageNumber } = props.position;
  const { isBookmarked, toggleBookmark } = useBookmark(ayahId);
  const reference = useQuranLabels().formatReference(ayahId);
  const khatma = useKhatma();
  const canCompleteKhatma =
    khatma !== null && pageNumber === PAGE_COUNT && isNextKhatmaPage(khatma.plan, pageNumber);
  return (
    <ContentColumn style={styles.controls}>
      <IconButton
        icon={ListIcon}
        label={t`Quran index`}
        onPress={() => router.dismissTo('/quran')}
      />
      {canCompleteKhatma ? <CompleteKhatmaButton khatma={khatma} /> : <PageStepper {...props} />}
      <IconButton
        icon={BookmarkSimpleIcon}
        label={isBookmarked ? t`Remove the bookmark at ${reference}` : t`Bookmark ${reference}`}
        variant={isBookmarked ? 'primary' : 'neutral'}
        onPress={toggleBookmark}
      />
    </ContentColumn>
  );
}

/** The next page is on the left in both languages. */
function PageStepper({
  position: { pageNumber },
  onStep,
  onPressPage,
}: PageControlsProps): ReactNode {
  const { t } = useLingui();
  const { formatPage } = useQuranLabels();
  const flexDirection = useTheme().direction === 'rtl' ? 'row' : 'row-reverse';
  return (
    <View style={[styles.stepper, { flexDirection }]}>
      <IconButton
        icon={CaretRightIcon}
        label={t`Previous page`}
        isTransparent
        isDisabled={pageNumber === 1}
        onPress={() => onStep(pageNumber - 1)}
      />
      <Touchable
        accessibilityHint={t`Go to a page`}
        onPress={onPressPage}
        style={styles.page}
        testID="go-to-page"
      >
        <Text
          aria-live="polite"
          variant="label"
          font="semibold"
          isCentered
          maxFontSizeMultiplier={MAX_PAGE_LABEL_FONT_SCALE}
        >
          {formatPage(pageNumber)}
        </Text>
      </Touchable>
      <IconButton
        icon={CaretLeftIcon}
        label={t`Next page`}
        isTransparent
        isDisabled={pageNumber === PAGE_COUNT}
        onPress={() => onStep(pageNumber + 1)}
      />
    </View>
  );
}

/** The last page has no next page, so turning cannot count it. */
function CompleteKhatmaButton({ khatma }: { khatma: CurrentKhatma }): ReactNode {
  const { t } = useLingui();

  function completeKhatma(): void {
    khatma.savePosition(PAGE_COUNT);
    router.dismissTo('/quran/khatma');
  }

  return (
    <View style={styles.stepper}>
      <Button label={t`Complete the khatma`} isCompact onPress={completeKhatma} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  stepper: { flexShrink: 1 },
  page: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
