import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { StatisticsCard } from '../../components';
import { calculateMoonAgeDays } from '../../domain/moon';
import { useFormatter } from '../../i18n';
import type { MoonDay } from './use-moon-days';

const AGE_FRACTION_DIGITS = 1;

export function MoonStatistics({ day: { instant, appearance } }: { day: MoonDay }): ReactNode {
  const { t } = useLingui();
  const { formatNumber, formatPercent } = useFormatter();
  const ageDays = Number(calculateMoonAgeDays(instant).toFixed(AGE_FRACTION_DIGITS));
  const ageText = formatNumber(ageDays, AGE_FRACTION_DIGITS);
  return (
    <StatisticsCard
      statistics={[
        { label: t`Illumination`, value: formatPercent(appearance.illuminatedFraction) },
        {
          label: t({ message: 'Age', context: 'moon' }),
          value: t`${plural(ageDays, { one: `${ageText} day`, other: `${ageText} days` })}`,
        },
      ]}
    />
  );
}
