import { type RefObject, useRef } from 'react';
import { type LayoutRectangle, type ScrollView, useWindowDimensions } from 'react-native';

import type { AlertPrayer } from '../../domain/alerts';

// The part of the window that the header, the status and the Save button leave for the list.
const VISIBLE_HEIGHT_RATIO = 0.6;

interface CardScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollToCard: (prayer: AlertPrayer, layout: LayoutRectangle) => void;
}

/** Scrolls a prayer's card into view when it expands, and not again while the user edits it. */
export function useCardScroll(): CardScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const lastPrayerRef = useRef<AlertPrayer>(null);
  const visibleHeight = useWindowDimensions().height * VISIBLE_HEIGHT_RATIO;

  function scrollToCard(prayer: AlertPrayer, { y, height }: LayoutRectangle): void {
    if (prayer !== lastPrayerRef.current && y + height > visibleHeight) {
      scrollViewRef.current?.scrollTo({ y });
    }
    lastPrayerRef.current = prayer;
  }

  return { scrollViewRef, scrollToCard };
}
