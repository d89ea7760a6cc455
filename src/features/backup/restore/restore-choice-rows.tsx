import { useLingui } from '@lingui/react/macro';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import type { ReactNode } from 'react';

import { locateAyah, PAGE_COUNT } from '../../../domain/quran';
import { METHOD_NAMES, useFormatter } from '../../../i18n';
import { loadQuranMetadata } from '../../../storage';
import type { Backup, RestoreChoices } from '../../../storage/backup';
import { RowGroup, Section, SwitchRow } from '../../../ui';

interface RestoreChoiceRowsProps {
  backup: Backup;
  choices: RestoreChoices;
  onChange: (choices: RestoreChoices) => void;
}

export function RestoreChoiceRows({
  backup,
  choices,
  onChange,
}: RestoreChoiceRowsProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber, formatPercent, joinDetails, language } = useFormatter();
  const { location, prayer } = backup.settings;
  const { khatma, lastRead } = backup.quran;
  const methodName = t(METHOD_NAMES[prayer.methodId]);

  function describePosition(ayahId: number): string {
    const page = formatNumber(locateAyah(loadQuranMetadata(), ayahId).pageNumber);
    return t`Stopped at page ${page}`;
  }

  function describeKhatma(readPageCount: number): string {
    const percentage = formatPercent(readPageCount / PAGE_COUNT);
    return t`${percentage} completed`;
  }

  return (
    <Section
      title={t`Also take from the backup`}
      footnote={t`Each replaces what this phone has now. Settings include your alerts and wallpaper.`}
    >
      <RowGroup>
        <SwitchRow
          icon={GearSixIcon}
          title={t`Settings`}
          subtitle={location ? joinDetails([location.name[language], methodName]) : methodName}
          isOn={choices.takesSettings}
          onChange={(takesSettings) => onChange({ ...choices, takesSettings })}
        />
        {lastRead && (
          <SwitchRow
            icon={BookOpenTextIcon}
            title={t`Quran position`}
            subtitle={describePosition(lastRead.ayahId)}
            isOn={choices.takesQuranPosition}
            onChange={(takesQuranPosition) => onChange({ ...choices, takesQuranPosition })}
          />
        )}
        {khatma && (
          <SwitchRow
            icon={TargetIcon}
            title={t`Khatma`}
            subtitle={describeKhatma(khatma.readPageCount)}
            isOn={choices.takesKhatma}
            onChange={(takesKhatma) => onChange({ ...choices, takesKhatma })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
