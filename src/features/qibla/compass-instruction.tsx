import { useLingui } from '@lingui/react/macro';
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useFormatter } from '../../i18n';
import { Icon, SPACING, Text, useTheme } from '../../ui';
import { FigureEight } from './figure-eight';
import type { CompassGuidance } from './start-compass';

// A screen reader would otherwise queue every angle of a turn.
const ANNOUNCEMENT_DEBOUNCE_MS = 700;
const MIN_SIDE_BY_SIDE_WIDTH = 260;
// A larger hint would push the AR arrow over the marker.
const MAX_HINT_FONT_SCALE = 1.4;

/** Announces `text` once it is stable. `aria-live` has no effect on iOS. */
function useAnnouncement(text: string): void {
  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}

/** Tells the user what to do next, in text and to a screen reader. */
export function CompassInstruction({ compass }: { compass: CompassGuidance }): ReactNode {
  switch (compass.status) {
    case 'unavailable':
      return null;
    case 'waiting':
      return <WaitingInstruction />;
    case 'uncalibrated':
    case 'lowAccuracy':
      return <CalibrationPrompt />;
    case 'misaligned':
      return <TurnInstruction turnDegrees={compass.turnDegrees} />;
    case 'aligned':
      return <AlignedInstruction />;
  }
}

function WaitingInstruction(): ReactNode {
  const { t } = useLingui();
  const spinner = <ActivityIndicator aria-hidden color={useTheme().colors.primary} />;
  return <Instruction symbol={spinner} title={t`Starting the compass…`} />;
}

function TurnInstruction({ turnDegrees }: { turnDegrees: number }): ReactNode {
  const { t } = useLingui();
  const angle = useFormatter().formatDegrees(Math.abs(turnDegrees));
  const title = turnDegrees > 0 ? t`Turn right ${angle}` : t`Turn left ${angle}`;
  const glyph = turnDegrees > 0 ? ArrowBendUpRightIcon : ArrowBendUpLeftIcon;
  useAnnouncement(title);
  return (
    <Instruction symbol={<Icon glyph={glyph} color="primary" weight="bold" />} title={title} />
  );
}

function AlignedInstruction(): ReactNode {
  const { t } = useLingui();
  const title = t`You are facing the Qibla`;
  const symbol = <Icon glyph={CheckCircleIcon} color="primary" weight="fill" />;
  useAnnouncement(title);
  return <Instruction symbol={symbol} title={title} color="primary" />;
}

interface InstructionProps {
  symbol: ReactNode;
  title: string;
  color?: 'primary';
}

function Instruction({ symbol, title, color }: InstructionProps): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible style={styles.instruction}>
      <View style={styles.row}>
        {symbol}
        <Text variant="headline" color={color} style={styles.flexible}>
          {title}
        </Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
      >
        {t`Keep the phone away from metal and magnets`}
      </Text>
    </View>
  );
}

function CalibrationPrompt(): ReactNode {
  const { t } = useLingui();
  const message = t`Move the phone in a figure eight, away from metal and magnets.`;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  useAnnouncement(message);
  return (
    <View accessible style={[styles.instruction, !isStacked && styles.row, styles.prompt]}>
      <FigureEight />
      <View style={styles.flexible}>
        <Text variant="bodyLarge" font="semibold" color="accent" isCentered={isStacked}>
          {t`Calibrate the compass`}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered={isStacked}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits the tallest instruction, so that the dial does not move when the status changes.
  instruction: { minHeight: 72, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  prompt: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  flexible: { flexShrink: 1 },
});
