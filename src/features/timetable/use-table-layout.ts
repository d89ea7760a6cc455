import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../../ui';

interface TableLayout {
  /** The number of times on a line. */
  columnCount: 3 | 6;
  timeVariant: TextVariant;
}

/** The narrowest window, at a font scale of 1, in which six 24-hour times fit on a line. */
const MIN_WINDOW_WIDTHS = { label: 385, caption: 355 };

export function useTableLayout(): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  if (width >= MIN_WINDOW_WIDTHS.label * fontScale) {
    return { columnCount: 6, timeVariant: 'label' };
  }
  if (width >= MIN_WINDOW_WIDTHS.caption * fontScale) {
    return { columnCount: 6, timeVariant: 'caption' };
  }
  // Text that the user enlarged takes two lines instead of shrinking.
  return fontScale > 1
    ? { columnCount: 3, timeVariant: 'label' }
    : { columnCount: 6, timeVariant: 'micro' };
}
