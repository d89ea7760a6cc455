import { useToday } from '../../../components';
import {
  getKhatmaProgress,
  type Khatma,
  type KhatmaProgress,
  setKhatmaPosition,
} from '../../../domain/quran';
import { useServices } from '../../../services';
import { usePhoneTimeZone, useQuranState, useStores } from '../../../storage';

export interface CurrentKhatma {
  plan: Khatma;
  progress: KhatmaProgress;
  /** Returns the progress after the change, which is the current one if the write fails. */
  savePosition: (readPageCount: number) => KhatmaProgress;
}

/** Returns null if no khatma is started. */
export function useKhatma(): CurrentKhatma | null {
  const { clock } = useServices();
  const { quran } = useStores();
  const plan = useQuranState('khatma');
  const today = useToday(usePhoneTimeZone());
  if (plan === null) {
    return null;
  }
  return {
    plan,
    progress: getKhatmaProgress(plan, today),
    savePosition: (readPageCount) => {
      const changedPlan = setKhatmaPosition(plan, readPageCount, today);
      const isSaved = quran.saveKhatma(changedPlan, clock.getNow());
      return getKhatmaProgress(isSaved ? changedPlan : plan, today);
    },
  };
}
