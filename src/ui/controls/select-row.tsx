import type { ReactNode } from 'react';

import { RowGroup } from '../layout/card';
import { LinkRow, RadioRow, type RowLabelProps } from '../layout/row';
import { Sheet, type SheetProps } from '../layout/sheet';
import { useSheetState } from '../layout/use-sheet-state';
import { Text } from '../text';

export interface SelectOption<Value> extends RowLabelProps {
  value: Value;
}

interface SelectProps<Value> {
  /** Shown above the options. */
  description?: string;
  options: SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

type OptionValue = string | number | null;

/** A sheet of exclusive options that closes when one is chosen. */
function SelectSheet<Value extends OptionValue>({
  description,
  options,
  selectedValue,
  onSelect,
  ...sheet
}: SelectProps<Value> & Omit<SheetProps, 'children'>): ReactNode {
  function selectValue(value: Value): void {
    onSelect(value);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet}>
      {description !== undefined && (
        <Text variant="label" font="regular" color="textSecondary">
          {description}
        </Text>
      )}
      <RowGroup role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value, ...label }) => (
          <RadioRow
            key={String(value)}
            {...label}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
            testID={`option-${String(value)}`}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** A row that shows the selected option and opens a `SelectSheet`. */
export function SelectRow<Value extends OptionValue>({
  title,
  subtitle,
  icon,
  testID,
  ...select
}: SelectProps<Value> & RowLabelProps & { testID?: string }): ReactNode {
  const [sheet, openSheet] = useSheetState();
  const selectedOption = select.options.find(({ value }) => value === select.selectedValue);
  return (
    <>
      <LinkRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        value={selectedOption?.title}
        onPress={openSheet}
        testID={testID}
      />
      <SelectSheet {...select} title={title} {...sheet} />
    </>
  );
}
