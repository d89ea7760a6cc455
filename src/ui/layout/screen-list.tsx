import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZE } from '../theme/metrics';
import { useHasMounted } from './deferred';
import { useBottomPadding } from './screen';

// How far beyond the visible area rows are mounted: about four rows.
const DRAW_DISTANCE = 250;

/** A virtualized list with the margins and maximum width of `ScreenScrollView`. */
export function ScreenList<Item>({
  data,
  ListEmptyComponent,
  ...props
}: FlashListProps<Item>): ReactNode {
  const bottomPadding = useBottomPadding();
  // The rows mount in a later render, so that the screen opens without waiting for them.
  const showsRows = useHasMounted();
  const spareWidth = Math.max(useSafeAreaFrame().width - SIZE.maxContentWidth, 0);
  return (
    <FlashList
      contentContainerStyle={{
        ...bottomPadding,
        paddingHorizontal: SIZE.screenMargin + spareWidth / 2,
      }}
      data={showsRows ? data : null}
      drawDistance={DRAW_DISTANCE}
      ListEmptyComponent={data?.length ? null : ListEmptyComponent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
