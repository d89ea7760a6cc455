import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import {
  type Conflict,
  getOverlapStart,
  getWallMinuteOfDay,
  type Occurrence,
} from '../../../../domain/events';
import { clampNumber, createRange } from '../../../../domain/math';
import { MINUTES_PER_HOUR } from '../../../../domain/time';
import { useFormatter } from '../../../../i18n';
import { describeOccurrenceTime } from '../../../../i18n/events';
import { useSetting } from '../../../../storage';
import { createStylesHook, RADIUS, SPACING, Text, useTheme } from '../../../../ui';

const HOUR_HEIGHT = 56;
const MAX_HOUR_COUNT = 3;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 20;
// Larger text would break inside a word, since a block is a third of the screen.
const MAX_TITLE_FONT_SCALE = 1.3;

/** Returns the whole hours to draw: from at most an hour before the overlap's hour. */
function getHourRange(conflict: Conflict): { firstWallMinute: number; hourCount: number } {
  const { occurrence, otherOccurrence } = conflict;
  const start = Math.min(occurrence.startWallMinute, otherOccurrence.startWallMinute);
  const end = Math.max(occurrence.endWallMinute, otherOccurrence.endWallMinute);
  const visibleStart = Math.max(start, getOverlapStart(conflict) - MINUTES_PER_HOUR);
  const firstHour = Math.floor(visibleStart / MINUTES_PER_HOUR);
  return {
    firstWallMinute: firstHour * MINUTES_PER_HOUR,
    hourCount: Math.min(Math.ceil(end / MINUTES_PER_HOUR) - firstHour, MAX_HOUR_COUNT),
  };
}

/** The two occurrences side by side, on a scale of hours unless they last all day. */
export function ConflictTimeline({ conflict }: { conflict: Conflict }): ReactNode {
  const { formatMinuteOfDay } = useFormatter();
  const styles = useStyles();
  const hourHeight = HOUR_HEIGHT * useWindowDimensions().fontScale;
  const { occurrence, otherOccurrence } = conflict;
  const hasScale = occurrence.event.time.kind !== 'allDay';
  const { firstWallMinute, hourCount } = getHourRange(conflict);

  function getOffset(wallMinute: number): number {
    return (
      clampNumber((wallMinute - firstWallMinute) / MINUTES_PER_HOUR, 0, hourCount) * hourHeight
    );
  }

  function getPlacement({ startWallMinute, endWallMinute }: Occurrence): ViewStyle {
    const marginTop = getOffset(startWallMinute);
    return hasScale ? { marginTop, minHeight: getOffset(endWallMinute) - marginTop } : {};
  }

  return (
    <View style={styles.card}>
      <View>
        {hasScale &&
          createRange(hourCount + 1).map((index) => (
            <View key={index} aria-hidden style={[styles.hour, { top: index * hourHeight }]}>
              <Text
                variant="micro"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {formatMinuteOfDay(getWallMinuteOfDay(firstWallMinute + index * MINUTES_PER_HOUR))}
              </Text>
              <View style={styles.line} />
            </View>
          ))}
        <View
          style={[
            styles.blocks,
            hasScale && { minHeight: hourCount * hourHeight, paddingStart: LABEL_WIDTH },
          ]}
        >
          <OccurrenceBlock
            occurrence={otherOccurrence}
            tone="accent"
            placement={getPlacement(otherOccurrence)}
          />
          <OccurrenceBlock
            occurrence={occurrence}
            tone="primary"
            placement={getPlacement(occurrence)}
          />
        </View>
      </View>
    </View>
  );
}

interface OccurrenceBlockProps {
  occurrence: Occurrence;
  tone: 'accent' | 'primary';
  placement: ViewStyle;
}

function OccurrenceBlock({ occurrence, tone, placement }: OccurrenceBlockProps): ReactNode {
  const { i18n } = useLingui();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const styles = useStyles();
  const toneStyle = { borderColor: colors[tone], backgroundColor: colors[`${tone}Container`] };
  return (
    <View accessible style={[styles.block, toneStyle, placement]}>
      <Text
        variant="caption"
        font="semibold"
        color={tone}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        numberOfLines={2}
      >
        {occurrence.event.title}
      </Text>
      <Text variant="micro" color={tone}>
        {describeOccurrenceTime(i18n, formatter, occurrence, { calendar })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  hour: {
    position: 'absolute',
    width: '100%',
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -LABEL_HEIGHT / 2,
  },
  label: { width: LABEL_WIDTH - SPACING.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  blocks: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  block: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: SPACING.md,
  },
}));
