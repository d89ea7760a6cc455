import { useLingui } from '@lingui/react/macro';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NotificationRequest } from '../../domain/alerts';
import { useStores } from '../../storage';
import {
  BrandCard,
  Button,
  ContentColumn,
  createStylesHook,
  Icon,
  ICON_SIZE,
  RADIUS,
  SPACING,
  Text,
  TRANSITION_MS,
} from '../../ui';

// The button moves below the text if it would leave the text less than this.
const MIN_TEXT_WIDTH = 100;

interface AdhanPlayerProps {
  request: NotificationRequest;
  hasFailed: boolean;
}

/** Floats above every screen while the app plays the adhan of `request`. */
export function AdhanPlayer({ request, hasFailed }: AdhanPlayerProps): ReactNode {
  const { t } = useLingui();
  const { adhan } = useStores();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.title);
  }, [request]);

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_MS)}
      exiting={FadeOutUp.duration(TRANSITION_MS)}
      style={[styles.container, { top: insets.top }]}
    >
      <ContentColumn>
        <View role="alert" style={styles.shadow} testID="adhan-player">
          <BrandCard style={styles.card}>
            <Icon glyph={MosqueIcon} color="accent" size={ICON_SIZE.large} weight="duotone" />
            <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
              <Text font="semibold" maxFontSizeMultiplier={1.4}>
                {request.title}
              </Text>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {hasFailed ? t`The adhan couldn’t be played.` : request.body}
              </Text>
            </View>
            <Button
              label={hasFailed ? t`Close` : t`Stop`}
              icon={hasFailed ? undefined : StopCircleIcon}
              isCompact
              onPress={() => adhan.setState({ playback: { kind: 'stopped' } })}
            />
          </BrandCard>
        </View>
      </ContentColumn>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  shadow: { borderRadius: RADIUS.card, boxShadow: `0 8px 24px -6px ${colors.scrim}` },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
