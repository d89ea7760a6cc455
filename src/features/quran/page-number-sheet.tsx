import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { getPageFirstAyahId, PAGE_COUNT, parsePageNumber } from '../../domain/quran';
import { useFormatter } from '../../i18n';
import { loadQuranMetadata } from '../../storage';
import { Button, Sheet, type SheetProps, Text, TextField } from '../../ui';
import { useQuranLabels } from './use-quran-labels';

interface PageNumberFormProps {
  submitLabel: string;
  onSubmit: (pageNumber: number) => void;
}

export function PageNumberSheet({
  submitLabel,
  onSubmit,
  ...sheet
}: PageNumberFormProps & Omit<SheetProps, 'children'>): ReactNode {
  function submitPageNumber(pageNumber: number): void {
    sheet.onClose();
    onSubmit(pageNumber);
  }

  return (
    <Sheet {...sheet}>
      <PageNumberForm submitLabel={submitLabel} onSubmit={submitPageNumber} />
    </Sheet>
  );
}

function PageNumberForm({ submitLabel, onSubmit }: PageNumberFormProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { formatReference } = useQuranLabels();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = parsePageNumber(text);
  const firstText = formatNumber(1);
  const lastText = formatNumber(PAGE_COUNT);
  const rule = t`Enter a page from ${firstText} to ${lastText}.`;
  const hasError = isSubmitted && pageNumber === null;

  function submitForm(): void {
    setIsSubmitted(true);
    if (pageNumber !== null) {
      onSubmit(pageNumber);
    }
  }

  return (
    <>
      <TextField
        label={t`Page number`}
        isProminent
        autoFocus
        inputMode="numeric"
        value={text}
        error={hasError ? rule : undefined}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        testID="page-number"
      />
      {!hasError && (
        <Text aria-live="polite" variant="label" font="regular" color="textSecondary" isCentered>
          {pageNumber === null
            ? rule
            : formatReference(getPageFirstAyahId(loadQuranMetadata(), pageNumber))}
        </Text>
      )}
      <Button label={submitLabel} onPress={submitForm} testID="submit-page-number" />
    </>
  );
}
