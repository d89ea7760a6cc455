import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button, Sheet, type SheetProps } from '../../../ui';
import { SheetHeader } from './sheet-header';

interface PickerSheetProps extends Omit<SheetProps, 'header'> {
  /** The value that the controls currently give. */
  summary: string;
}

/** A sheet of several controls whose changes apply at once. */
export function PickerSheet({ summary, ...sheet }: PickerSheetProps): ReactNode {
  const { t } = useLingui();
  const doneButton = (
    <Button
      label={t({ message: 'Done', context: 'closes a picker' })}
      isCompact
      onPress={sheet.onClose}
      testID="close-picker"
    />
  );
  return (
    <Sheet
      {...sheet}
      header={<SheetHeader title={sheet.title} subtitle={summary} action={doneButton} />}
    />
  );
}
