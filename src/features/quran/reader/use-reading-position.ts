import { useLingui } from '@lingui/react/macro';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useEffect, useState } from 'react';

import {
  type AyahId,
  type AyahLocation,
  isNextKhatmaPage,
  locateAyah,
} from '../../../domain/quran';
import { useServices } from '../../../services';
import { loadQuranMetadata, useStores } from '../../../storage';
import { useShowToast } from '../../../ui';
import { useKhatma } from '../khatma/use-khatma';

export interface ReadingPosition extends AyahLocation {
  ayahId: AyahId;
  /** Moves by reading. Going on to the next page also counts the current one for the khatma. */
  readTo: (ayahId: AyahId) => void;
  /** Moves without any effect on the khatma. */
  jumpTo: (ayahId: AyahId) => void;
}

/** The position that both views share. Each change is saved as the last ayah read. */
export function useReadingPosition(initialAyahId: AyahId): ReadingPosition {
  const { t } = useLingui();
  const { clock } = useServices();
  const { quran } = useStores();
  const showToast = useShowToast();
  const khatma = useKhatma();
  const [ayahId, setAyahId] = useState(initialAyahId);
  const ayahLocation = locateAyah(loadQuranMetadata(), ayahId);

  useEffect(() => quran.saveLastRead(ayahId, clock.getNow()), [ayahId, clock, quran]);

  function finishPage(pageNumber: number): void {
    if (khatma === null || !isNextKhatmaPage(khatma.plan, pageNumber)) {
      return;
    }
    const { status } = khatma.savePosition(pageNumber);
    if (khatma.progress.status === 'active' && status === 'portionDone') {
      showToast({ icon: CheckCircleIcon, tone: 'primary', message: t`Today’s portion is done` });
    }
  }

  function readTo(nextAyahId: AyahId): void {
    if (locateAyah(loadQuranMetadata(), nextAyahId).pageNumber === ayahLocation.pageNumber + 1) {
      finishPage(ayahLocation.pageNumber);
    }
    setAyahId(nextAyahId);
  }

  return { ...ayahLocation, ayahId, readTo, jumpTo: setAyahId };
}
