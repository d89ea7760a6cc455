import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MonthPicker } from '../../components';
import { getMonthBounds, getOtherCalendar } from '../../domain/calendar';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting, useStores } from '../../storage';
import {
  ContentColumn,
  Icon,
  ICON_SIZE,
  IconButton,
  Sheet,
  SPACING,
  Text,
  Touchable,
  useSheetState,
} from '../../ui';

// A title with more characters per point of screen width would wrap in the large type.
const MAX_TITLE_CHARACTERS_PER_POINT = 0.036;

// The header does not scroll, so it must leave room for the month.
const MAX_FONT_SCALE = 1.2;

interface CalendarHeaderProps {
  date: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function CalendarHeader({ date, onSelect }: CalendarHeaderProps): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const otherCalendar = getOtherCalendar(useSetting('primaryCalendar'));
  return (
    <ContentColumn style={styles.header}>
      <MonthButton date={date} onSelect={onSelect} />
      <IconButton
        icon={ArrowsDownUpIcon}
        label={
          otherCalendar === 'hijri' ? t`Show the Hijri calendar` : t`Show the Gregorian calendar`
        }
        onPress={() => settings.updateState({ primaryCalendar: otherCalendar })}
        testID="switch-calendar"
      />
      <IconButton
        icon={PlusIcon}
        label={t`New event`}
        variant="primary"
        onPress={() => router.push({ pathname: '/events/new', params: { date } })}
        testID="new-event"
      />
    </ContentColumn>
  );
}

function MonthButton({ date, onSelect }: CalendarHeaderProps): ReactNode {
  const { t } = useLingui();
  const { formatDateRange, formatMonth } = useFormatter();
  const [picker, openPicker] = useSheetState();
  const calendar = useSetting('primaryCalendar');
  const [firstDate, lastDate] = getMonthBounds(
    date,
    calendar,
    useSetting('prayer').hijriAdjustmentDays,
  );
  const title = formatMonth(date, calendar);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isTitleLong =
    title.length * fontScale > MAX_TITLE_CHARACTERS_PER_POINT * useSafeAreaFrame().width;

  function selectMonth(dateInMonth: IsoDate): void {
    onSelect(dateInMonth);
    picker.onClose();
  }

  return (
    <>
      <Touchable
        accessibilityHint={t`Go to a month`}
        onPress={openPicker}
        style={styles.month}
        testID="month-title"
      >
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={isTitleLong ? 'headline' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon glyph={CaretDownIcon} color="textSecondary" size={ICON_SIZE.small} />
        </View>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDateRange(firstDate, lastDate, getOtherCalendar(calendar), { includesYear: true })}
        </Text>
      </Touchable>
      <Sheet title={t`Go to a month`} {...picker}>
        <MonthPicker date={date} calendar={calendar} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  month: { flex: 1, paddingStart: SPACING.xs },
  // The same height for both title sizes, so that the grid stays in place.
  titleRow: { minHeight: 45, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
