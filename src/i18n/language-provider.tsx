import type { I18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { type ReactNode, useMemo } from 'react';

import { createRequiredContext } from '../services';
import { useSetting } from '../storage';
import { createFormatter, type Formatter } from './formatter';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');

export { useFormatter };

interface LanguageProviderProps {
  i18n: I18n;
  children: ReactNode;
}

export function LanguageProvider({ i18n, children }: LanguageProviderProps): ReactNode {
  const language = useSetting('language');
  const digits = useSetting('digits');
  const timeFormat = useSetting('timeFormat');
  const { hijriAdjustmentDays } = useSetting('prayer');
  const formatter = useMemo(
    () => createFormatter(i18n, { language, digits, timeFormat, prayer: { hijriAdjustmentDays } }),
    [i18n, language, digits, timeFormat, hijriAdjustmentDays],
  );
  return (
    <I18nProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nProvider>
  );
}
