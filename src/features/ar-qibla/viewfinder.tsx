import { useLingui } from '@lingui/react/macro';
import { DeviceMobileCameraIcon } from 'phosphor-react-native/src/icons/DeviceMobileCamera';
import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useIsScreenVisible } from '../../components';
import { useServices } from '../../services';
import {
  BackdropSvg,
  BRAND_COLORS,
  Card,
  COLOR_SCHEMES,
  ContentColumn,
  Icon,
  ICON_SIZE,
  Screen,
  ScreenHeader,
  SPACING,
  Text,
  ThemeProvider,
  useBottomPadding,
} from '../../ui';
import { type Compass, CompassInstruction } from '../qibla';
import { KaabaMarker } from './kaaba-marker';
import { QiblaArrow } from './qibla-arrow';
import { useCameraAccess } from './use-camera-access';

const BACKGROUND_COLOR = COLOR_SCHEMES.dark.background;

/** The camera's picture, with the marker, the arrow and the instruction over it. */
export function Viewfinder({ compass }: { compass: Compass }): ReactNode {
  const { t } = useLingui();
  const { camera } = useServices();
  const { isGranted, reportError } = useCameraAccess();
  const isVisible = useIsScreenVisible();
  const bottomPadding = useBottomPadding();
  const { status, isUpright, offsetDegrees, pitchDegrees } = compass;
  const isAligned = status === 'aligned';
  const isAccurate = isAligned || status === 'misaligned';
  return (
    <ThemeProvider scheme="overlay">
      <Screen style={styles.screen}>
        {isGranted && isVisible && <camera.Preview onError={reportError} />}
        {isUpright && (
          <KaabaMarker
            offsetDegrees={offsetDegrees}
            pitchDegrees={pitchDegrees}
            isAligned={isAligned}
          />
        )}
        <HeaderScrim />
        <ScreenHeader title={t`AR Qibla`} isModal />
        <ContentColumn style={[styles.guidance, bottomPadding]}>
          {isAccurate && isUpright && (
            <QiblaArrow offsetDegrees={offsetDegrees} isAligned={isAligned} />
          )}
          <Card style={styles.card}>
            {isAccurate && !isUpright ? <UprightHint /> : <CompassInstruction compass={compass} />}
          </Card>
        </ContentColumn>
      </Screen>
    </ThemeProvider>
  );
}

/** Keeps the header and the status bar legible over a bright picture. */
const HeaderScrim = memo(function HeaderScrim(): ReactNode {
  const gradientId = useId();
  return (
    <BackdropSvg>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={BACKGROUND_COLOR} stopOpacity={0.75} />
          <Stop offset={0.4} stopColor={BACKGROUND_COLOR} stopOpacity={0.55} />
          <Stop offset={1} stopColor={BACKGROUND_COLOR} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="28%" fill={`url(#${gradientId})`} />
    </BackdropSvg>
  );
});

function UprightHint(): ReactNode {
  const { t } = useLingui();
  return (
    <View aria-live="polite" style={styles.hint}>
      <Icon glyph={DeviceMobileCameraIcon} color="accent" size={ICON_SIZE.large} weight="duotone" />
      <Text variant="headline" style={styles.hintText}>{t`Hold your phone upright`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: BACKGROUND_COLOR },
  guidance: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xl },
  card: {
    minHeight: 96,
    justifyContent: 'center',
    padding: SPACING.sm,
    backgroundColor: BRAND_COLORS.deepGreen,
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  hintText: { flexShrink: 1 },
});
