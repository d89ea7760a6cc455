import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fixture } from '../../../contract/feed';
import { useNow } from '../../components';
import { getLocalDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { usePhoneTimeZone } from '../../storage';
import { ContentColumn, ScreenHeader, SPACING, Text } from '../../ui';
import { useMatchDateText } from './day-heading';
import { MatchStatus } from './match-status';
import { Matchup } from './matchup';
import { useFixtureSummary } from './use-fixture-summary';

export function FixtureHero({ fixture }: { fixture: Fixture }): ReactNode {
  const { t } = useLingui();
  const roundNumber = useFormatter().formatNumber(fixture.round);
  const summary = useFixtureSummary(fixture, useNow());
  const dateText = useMatchDateText(getLocalDate(new Date(fixture.kickoff), usePhoneTimeZone()));
  return (
    <>
      <ScreenHeader title={t`Round ${roundNumber}`} />
      <ContentColumn style={styles.content}>
        <View accessible role="group" aria-label={summary.label}>
          <Matchup fixture={fixture} size="large">
            <MatchStatus summary={summary} kickoffVariant="title" />
          </Matchup>
        </View>
        <Text variant="label" font="regular" color="textSecondary" isCentered>
          {dateText}
        </Text>
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
