import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Occasion } from '../../domain/occasions';
import { OCCASION_TEXTS } from '../../i18n';
import { Row, Touchable } from '../../ui';
import { OCCASION_ICONS } from './occasion-icons';

/** An occasion in a day's list. */
export function OccasionRow({ occasion: { key } }: { occasion: Occasion }): ReactNode {
  const { t } = useLingui();
  const { name, explanation } = OCCASION_TEXTS[key];
  return (
    <Touchable onPress={() => router.push('/occasions')}>
      <Row
        icon={OCCASION_ICONS[key]}
        iconColor="accent"
        title={t(name)}
        subtitle={t(explanation)}
      />
    </Touchable>
  );
}
