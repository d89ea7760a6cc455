import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useIsScreenVisible } from '../../../components';
import {
  type AyahId,
  BASMALAH_AYAH_ID,
  getPageFirstAyahId,
  PAGE_COUNT,
  parseAyahId,
} from '../../../domain/quran';
import { useServices } from '../../../services';
import { loadQuranMetadata, useStores } from '../../../storage';
import type { AyahSelection } from './ayah-target';
import { type ReadingPosition, useReadingPosition } from './use-reading-position';

type ReaderSheet = 'ayah' | 'page' | 'display';

export interface Reader {
  position: ReadingPosition;
  selection: AyahSelection;
  /** The ayah of the ayah sheet. It is kept while the sheet closes. */
  selectedAyahId: AyahId;
  /** Increases when the text view must scroll to `position`. */
  scrollRequestCount: number;
  areControlsVisible: boolean;
  sheet: ReaderSheet | null;
  openSheet: (sheet: ReaderSheet) => void;
  closeSheet: () => void;
  toggleControls: () => void;
  swipeToPage: (pageNumber: number) => void;
  stepToPage: (pageNumber: number) => void;
  jumpToPage: (pageNumber: number) => void;
}

/** Without a valid `ayahId` parameter, the reader opens at the last ayah read. */
function useRouteAyah(): { ayahId: AyahId; isHighlighted: boolean } {
  const { quran } = useStores();
  const parameters = useLocalSearchParams();
  const ayahId = parseAyahId(String(parameters.ayahId));
  return {
    ayahId: ayahId ?? quran.getState().lastRead?.ayahId ?? BASMALAH_AYAH_ID,
    isHighlighted: ayahId !== null && parameters.highlight === 'true',
  };
}

function useWakeLock(): void {
  const { screenWake } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? screenWake.acquireLock() : undefined), [isVisible, screenWake]);
}

export function useReader(): Reader {
  const { haptics } = useServices();
  const routeAyah = useRouteAyah();
  const position = useReadingPosition(routeAyah.ayahId);
  const [selectedAyah, setSelectedAyah] = useState(routeAyah);
  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [scrollRequestCount, setScrollRequestCount] = useState(0);
  useWakeLock();

  const selectAyah = useCallback(
    (ayahId: AyahId) => {
      haptics.playSelection();
      setSelectedAyah({ ayahId, isHighlighted: true });
      setSheet('ayah');
    },
    [haptics],
  );

  return {
    position,
    selection: {
      highlightedAyahId: selectedAyah.isHighlighted ? selectedAyah.ayahId : null,
      onSelectAyah: selectAyah,
    },
    selectedAyahId: selectedAyah.ayahId,
    scrollRequestCount,
    areControlsVisible,
    sheet,
    openSheet: setSheet,
    closeSheet: () => {
      setSheet(null);
      setSelectedAyah({ ...selectedAyah, isHighlighted: false });
    },
    toggleControls: () => setAreControlsVisible(!areControlsVisible),
    swipeToPage: (pageNumber) => {
      position.readTo(getPageFirstAyahId(loadQuranMetadata(), pageNumber));
      // On the last page the controls hold the button that completes a khatma.
      setAreControlsVisible(pageNumber === PAGE_COUNT);
    },
    stepToPage: (pageNumber) => {
      position.readTo(getPageFirstAyahId(loadQuranMetadata(), pageNumber));
      setScrollRequestCount(scrollRequestCount + 1);
    },
    jumpToPage: (pageNumber) => {
      position.jumpTo(getPageFirstAyahId(loadQuranMetadata(), pageNumber));
      setScrollRequestCount(scrollRequestCount + 1);
    },
  };
}
