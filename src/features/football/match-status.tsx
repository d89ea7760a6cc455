import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PRAYER_ICONS } from '../../components';
import type { DisplayState } from '../../domain/football';
import { useFormatter } from '../../i18n';
import {
  type ColorName,
  Icon,
  ICON_SIZE,
  type IconGlyph,
  RADIUS,
  SPACING,
  Text,
  type TextVariant,
  useTheme,
} from '../../ui';
import type { FixtureSummary } from './use-fixture-summary';

const LIVE_DOT_SIZE = 7;
// In a narrower window, "Maghrib at 5:29" stays clear of the clubs' names only without its icon.
const MIN_WIDTH_FOR_NOTE_ICON = 360;

const BADGE_COLORS: Partial<Record<DisplayState, Record<'background' | 'content', ColorName>>> = {
  live: { background: 'dangerContainer', content: 'danger' },
  outdated: { background: 'surfaceMuted', content: 'textSecondary' },
  awaitingResult: { background: 'surfaceMuted', content: 'textSecondary' },
  postponed: { background: 'accentContainer', content: 'accent' },
};

interface MatchStatusProps {
  summary: FixtureSummary;
  kickoffVariant: TextVariant;
  /** A `MatchNote` below the rest. */
  children?: ReactNode;
}

/** The column between the clubs: the score or kickoff, the state, and the prayers. */
export function MatchStatus({ summary, kickoffVariant, children }: MatchStatusProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { state, stateName, score, kickoffTime, prayers } = summary;
  return (
    <View style={styles.column}>
      {score ? (
        // Separate texts keep each number beside its club in both directions.
        <View style={styles.score}>
          <Text variant="title">{formatNumber(score.home)}</Text>
          <Text color="textSecondary">–</Text>
          <Text variant="title">{formatNumber(score.away)}</Text>
        </View>
      ) : (
        <Text
          variant={kickoffVariant}
          color={state === 'upcoming' ? 'text' : 'textSecondary'}
          isCentered
          style={styles.kickoff}
        >
          {kickoffTime}
        </Text>
      )}
      {stateName !== null && <StateBadge state={state} name={stateName} />}
      {prayers.map(({ name, text }) => (
        <MatchNote key={name} icon={PRAYER_ICONS[name]} text={text} color="accent" />
      ))}
      {children}
    </View>
  );
}

function StateBadge({ state, name }: { state: DisplayState; name: string }): ReactNode {
  const { colors } = useTheme();
  const badge = BADGE_COLORS[state];
  return (
    <View
      style={[styles.line, styles.badge, badge && { backgroundColor: colors[badge.background] }]}
    >
      {state === 'live' && <View style={[styles.liveDot, { backgroundColor: colors.danger }]} />}
      <Text
        variant="caption"
        font={badge ? 'semibold' : 'regular'}
        color={badge?.content ?? 'textSecondary'}
        isCentered
        style={styles.lineText}
      >
        {name}
      </Text>
    </View>
  );
}

interface MatchNoteProps {
  icon: IconGlyph;
  text: string;
  color: ColorName;
}

export function MatchNote({ icon, text, color }: MatchNoteProps): ReactNode {
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_NOTE_ICON;
  return (
    <View style={styles.line}>
      {hasIcon && <Icon glyph={icon} color={color} size={ICON_SIZE.small} />}
      <Text variant="caption" color={color} isCentered style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 2 },
  score: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  kickoff: { alignSelf: 'stretch' },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lineText: { flexShrink: 1 },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.control },
  liveDot: { width: LIVE_DOT_SIZE, height: LIVE_DOT_SIZE, borderRadius: RADIUS.full },
});
