import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { isSupportedDate } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';

interface DateNavigation {
  setParams: (parameters: { date: undefined }) => void;
}

/** The selection follows `today` across midnight until the user, or a link's `date`, picks another day. */
export function useSelectedDate(today: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const navigation = useNavigation<DateNavigation>();
  const linkedDate = String(useLocalSearchParams().date);
  const hasLinkedDate = isSupportedDate(linkedDate);
  const [otherDate, setOtherDate] = useState<IsoDate | null>(null);
  const selectDate = useCallback(
    (date: IsoDate) => {
      setOtherDate(date === today ? null : date);
      if (hasLinkedDate) {
        navigation.setParams({ date: undefined });
      }
    },
    [hasLinkedDate, navigation, today],
  );
  return [hasLinkedDate ? linkedDate : (otherDate ?? today), selectDate];
}
