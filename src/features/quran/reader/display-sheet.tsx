import { useLingui } from '@lingui/react/macro';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../i18n';
import { QURAN_TEXT_SIZES, useQuranState, useStores } from '../../../storage';
import { Card, Row, Section, SegmentedControl, Sheet, type SheetProps, Stepper } from '../../../ui';

export function DisplaySheet(sheet: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { updatePreferences } = useStores().quran;
  const preferences = useQuranState('preferences');
  const isTextView = preferences.view === 'text';
  return (
    <Sheet title={t`Reading options`} {...sheet}>
      <Section
        title={t`Reading view`}
        footnote={isTextView ? undefined : t`For larger text, choose the list of ayat.`}
      >
        <SegmentedControl
          label={t`Reading view`}
          options={[
            { value: 'page', title: t`Mushaf pages`, icon: BookOpenIcon },
            { value: 'text', title: t`List of ayat`, icon: RowsIcon },
          ]}
          selectedValue={preferences.view}
          onSelect={(view) => updatePreferences({ view })}
        />
        {isTextView && (
          <Card>
            <Row title={t`Text size`}>
              <Stepper
                label={t`Text size`}
                value={preferences.textSize}
                valueText={formatNumber(preferences.textSize)}
                minimum={QURAN_TEXT_SIZES.minimum}
                maximum={QURAN_TEXT_SIZES.maximum}
                step={QURAN_TEXT_SIZES.step}
                onChange={(textSize) => updatePreferences({ textSize })}
              />
            </Row>
          </Card>
        )}
      </Section>
      <Section title={t`Page color`}>
        <SegmentedControl
          label={t`Page color`}
          options={[
            { value: 'automatic', title: t`Automatic` },
            { value: 'light', title: t`Light` },
            { value: 'dark', title: t`Dark` },
          ]}
          selectedValue={preferences.pageScheme}
          onSelect={(pageScheme) => updatePreferences({ pageScheme })}
        />
      </Section>
    </Sheet>
  );
}
