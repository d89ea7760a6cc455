import { useState } from 'react';

import type { SheetProps } from './sheet';

export type SheetState = Pick<SheetProps, 'isOpen' | 'onClose'>;

/** Returns the props of a `Sheet` that starts closed, and the function that opens it. */
export function useSheetState(): [sheet: SheetState, openSheet: () => void] {
  const [isOpen, setIsOpen] = useState(false);
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)];
}
