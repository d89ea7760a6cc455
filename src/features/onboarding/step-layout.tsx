import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MOSQUE_COLORS, Sky } from '../../components';
import { getElement } from '../../domain/math';
import type { PrayerTimeName } from '../../domain/prayer';
import { useFormatter } from '../../i18n';
import { createStylesHook, HeroScreen, RADIUS, SPACING, Text } from '../../ui';
import { MosqueScene } from './mosque-scene';
import { StepToolbar } from './step-toolbar';

const STEP_SKIES: PrayerTimeName[] = ['fajr', 'sunrise', 'maghrib'];
// On a shorter screen the picture and the title shrink, to keep the buttons in view.
const MIN_FULL_SIZE_HEIGHT = 780;
const DOT_SIZE = 6;

interface StepLayoutProps {
  stepIndex: number;
  title: string;
  message: string;
  /** Absent in the first step. */
  onBack?: () => void;
  children: ReactNode;
}

export function StepLayout({
  stepIndex,
  title,
  message,
  onBack,
  children,
}: StepLayoutProps): ReactNode {
  const styles = useStyles();
  const isCompact = useSafeAreaFrame().height < MIN_FULL_SIZE_HEIGHT;
  const skyPeriod = getElement(STEP_SKIES, stepIndex);
  return (
    <HeroScreen
      backdrop={<Sky period={skyPeriod} />}
      overscrollColor={MOSQUE_COLORS.silhouette}
      hero={
        <>
          <MosqueScene hasCrescent={skyPeriod !== 'sunrise'} isCompact={isCompact} />
          <StepToolbar onBack={onBack} />
        </>
      }
      flexiblePart="hero"
    >
      <StepIndicator stepIndex={stepIndex} />
      <View style={[styles.introduction, !isCompact && styles.spaciousIntroduction]}>
        <Text
          role="heading"
          variant={isCompact ? 'headline' : 'title'}
          isCentered
          style={styles.title}
        >
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </HeroScreen>
  );
}

function StepIndicator({ stepIndex }: { stepIndex: number }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const stepNumber = formatNumber(stepIndex + 1);
  const stepCount = formatNumber(STEP_SKIES.length);
  return (
    <View
      accessible
      role="img"
      aria-label={t`Step ${stepNumber} of ${stepCount}`}
      style={styles.indicator}
    >
      {STEP_SKIES.map((sky, index) => (
        <View key={sky} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  introduction: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    gap: SPACING.sm,
  },
  spaciousIntroduction: { paddingBottom: SPACING.lg },
  title: { paddingHorizontal: SPACING.xxl },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
  indicator: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: DOT_SIZE,
    paddingVertical: SPACING.xs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
    opacity: 0.3,
  },
  currentDot: { width: 22, backgroundColor: colors.primary, opacity: 1 },
}));
