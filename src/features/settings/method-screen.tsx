import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TimesPreview } from '../../components';
import {
  getCountryConvention,
  MAX_CUSTOM_DEGREES,
  METHOD_IDS,
  type MethodId,
  MIN_CUSTOM_DEGREES,
} from '../../domain/prayer';
import { METHOD_NAMES, useFormatter } from '../../i18n';
import { useSavedLocation, useSetting, useStores } from '../../storage';
import {
  Deferred,
  RadioRow,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  Stepper,
} from '../../ui';
import { useDescribeTimes } from './use-describe-times';

const ANGLE_STEP_DEGREES = 0.5;

export function MethodScreen(): ReactNode {
  const { t } = useLingui();
  const suggestedId = getCountryConvention(useSavedLocation().countryCode).methodId;
  const otherIds = METHOD_IDS.filter(
    (methodId) => methodId !== suggestedId && methodId !== 'custom',
  );
  return (
    <Screen>
      <ScreenHeader title={t`Calculation method`} />
      <ScreenScrollView>
        <Section title={t`Today’s times`}>
          <TimesPreview />
        </Section>
        <MethodSection title={t`Suggested for your location`} methodIds={[suggestedId]} />
        <Deferred>
          <MethodSection title={t`Other methods`} methodIds={otherIds} />
          <MethodSection title={t`Your own method`} methodIds={['custom']}>
            <RowGroup>
              <AngleRow settingKey="customFajrDegrees" title={t`Fajr angle`} />
              <AngleRow settingKey="customIshaDegrees" title={t`Isha angle`} />
            </RowGroup>
          </MethodSection>
        </Deferred>
      </ScreenScrollView>
    </Screen>
  );
}

interface MethodSectionProps {
  title: string;
  methodIds: MethodId[];
  children?: ReactNode;
}

function MethodSection({ title, methodIds, children }: MethodSectionProps): ReactNode {
  const { t } = useLingui();
  const { settings } = useStores();
  const selectedId = useSetting('prayer').methodId;
  const describeTimes = useDescribeTimes();
  return (
    <Section title={title}>
      <RowGroup role="radiogroup" aria-label={title}>
        {methodIds.map((methodId) => (
          <RadioRow
            key={methodId}
            title={t(METHOD_NAMES[methodId])}
            subtitle={describeTimes({ methodId }, ['fajr', 'maghrib', 'isha'])}
            isSelected={methodId === selectedId}
            onPress={() => settings.updatePrayerSettings({ methodId })}
            testID={`method-${methodId}`}
          />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}

interface AngleRowProps {
  title: string;
  settingKey: 'customFajrDegrees' | 'customIshaDegrees';
}

/** Changing an angle also selects the custom method. */
function AngleRow({ settingKey, title }: AngleRowProps): ReactNode {
  const { formatDegrees } = useFormatter();
  const { settings } = useStores();
  const degrees = useSetting('prayer')[settingKey];
  return (
    <Row title={title}>
      <Stepper
        label={title}
        value={degrees}
        valueText={formatDegrees(degrees, 1)}
        minimum={MIN_CUSTOM_DEGREES}
        maximum={MAX_CUSTOM_DEGREES}
        step={ANGLE_STEP_DEGREES}
        onChange={(value) =>
          settings.updatePrayerSettings({ methodId: 'custom', [settingKey]: value })
        }
      />
    </Row>
  );
}
