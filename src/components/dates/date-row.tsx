import type { ReactNode } from 'react';

import type { IsoDate } from '../../domain/time';
import {
  Button,
  LinkRow,
  Row,
  type RowLabelProps,
  Sheet,
  Touchable,
  useSheetState,
} from '../../ui';
import { DatePicker } from './date-picker';
import { DualDate } from './dual-date';

interface DateRowProps extends RowLabelProps {
  date: IsoDate | null;
  minimumDate?: IsoDate;
  /** For an optional date: what a null `date` reads as, and the action that restores it. */
  emptyOption?: { title: string; onSelect: () => void };
  onSelect: (date: IsoDate) => void;
  testID: string;
}

/** Shows a date in both calendars and opens the date picker. */
export function DateRow({
  date,
  minimumDate,
  emptyOption,
  onSelect,
  testID,
  ...label
}: DateRowProps): ReactNode {
  const [sheet, openSheet] = useSheetState();

  function selectDate(selectedDate: IsoDate): void {
    onSelect(selectedDate);
    sheet.onClose();
  }

  function clearDate(): void {
    emptyOption?.onSelect();
    sheet.onClose();
  }

  return (
    <>
      {date === null ? (
        <LinkRow {...label} value={emptyOption?.title} onPress={openSheet} testID={testID} />
      ) : (
        <Touchable onPress={openSheet} testID={testID}>
          <Row {...label}>
            <DualDate date={date} />
          </Row>
        </Touchable>
      )}
      <Sheet
        {...sheet}
        title={label.title}
        footer={
          emptyOption && (
            <Button label={emptyOption.title} variant="secondary" onPress={clearDate} />
          )
        }
      >
        <DatePicker date={date} minimumDate={minimumDate} onSelect={selectDate} />
      </Sheet>
    </>
  );
}
