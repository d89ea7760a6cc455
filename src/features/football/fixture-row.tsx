import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { TelevisionSimpleIcon } from 'phosphor-react-native/src/icons/TelevisionSimple';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fixture } from '../../../contract/feed';
import { SPACING, Touchable } from '../../ui';
import { MatchNote, MatchStatus } from './match-status';
import { Matchup } from './matchup';
import { useFixtureSummary } from './use-fixture-summary';

interface FixtureRowProps {
  fixture: Fixture;
  now: Date;
}

export const FixtureRow = memo(function FixtureRow({ fixture, now }: FixtureRowProps): ReactNode {
  const { t } = useLingui();
  const summary = useFixtureSummary(fixture, now);
  return (
    <Touchable
      aria-label={summary.label}
      onPress={() => router.navigate({ pathname: '/football/[id]', params: { id: fixture.id } })}
      style={styles.row}
      testID={`fixture-${fixture.id}`}
    >
      <Matchup fixture={fixture}>
        <MatchStatus summary={summary} kickoffVariant="headline">
          {summary.state === 'upcoming' && summary.prayers.length === 0 && (
            <MatchNote icon={TelevisionSimpleIcon} text={t`Where to watch`} color="textSecondary" />
          )}
        </MatchStatus>
      </Matchup>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
