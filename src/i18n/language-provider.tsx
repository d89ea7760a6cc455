import { setupI18n } from '@lingui/core';
import { type I18nContext, LinguiContext } from '@lingui/react';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import type { Language } from '../domain/text';
import { createRequiredContext } from '../services';
import { useSetting } from '../storage';
import { activateLanguage } from './activate-language';
import { createFormatter, type Formatter } from './formatter';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');

export { useFormatter };

/** React Compiler caches a translation until `i18n` changes, so each language needs its own instance. */
function createLinguiContext(language: Language): I18nContext {
  const i18n = setupI18n();
  activateLanguage(i18n, language);
  return { i18n, _: i18n._.bind(i18n) };
}

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

/** Its settings are deferred, since a change renders every mounted screen again. */
export function LanguageProvider({ language, children }: LanguageProviderProps): ReactNode {
  const digits = useDeferredValue(useSetting('digits'));
  const timeFormat = useDeferredValue(useSetting('timeFormat'));
  const hijriAdjustmentDays = useDeferredValue(useSetting('prayer').hijriAdjustmentDays);
  const lingui = useMemo(() => createLinguiContext(language), [language]);
  const formatter = createFormatter(lingui.i18n, {
    language,
    digits,
    timeFormat,
    prayer: { hijriAdjustmentDays },
  });
  return (
    <LinguiContext value={lingui}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </LinguiContext>
  );
}
