import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZE } from '../theme/metrics';
import { useBottomPadding } from './screen';

/** A virtualized list with the margins and maximum width of `ScreenScrollView`. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactNode {
  const bottomPadding = useBottomPadding();
  const spareWidth = Math.max(useSafeAreaFrame().width - SIZE.maxContentWidth, 0);
  return (
    <FlashList
      contentContainerStyle={{
        ...bottomPadding,
        paddingHorizontal: SIZE.screenMargin + spareWidth / 2,
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
