import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Team } from '../../../contract/feed';
import { getTeamInitial } from '../../domain/football';
import { useLogoImageUri } from '../../storage';
import { Text, useTheme } from '../../ui';
import { SHIELD_FIELD_TRANSFORM, SHIELD_PATH } from './shield-path';

export const CREST_SIZE = { regular: 42, large: 64 };

/** A blank crest, with `initial` on it if given. */
export function Shield({ size, initial }: { size: number; initial?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.shield, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={SHIELD_PATH} fill={colors.surfaceMuted} />
        <Path
          d={SHIELD_PATH}
          transform={SHIELD_FIELD_TRANSFORM}
          fill="none"
          stroke={colors.textSecondary}
          strokeOpacity={0.3}
          strokeWidth={3}
        />
      </Svg>
      <Text
        variant={size === CREST_SIZE.large ? 'headline' : 'body'}
        font="semibold"
        color="textSecondary"
        allowFontScaling={false}
        isCentered
      >
        {initial}
      </Text>
    </View>
  );
}

/** Decorative: the club's name is always beside it. */
export function ClubCrest({ team, size }: { team: Team; size: number }): ReactNode {
  const uri = useLogoImageUri(team);
  // A URI, not a flag, because a list reuses this component for other clubs.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    return <Shield size={size} initial={getTeamInitial(team)} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size }}
      testID={`logo-${team.id}`}
    />
  );
}

const styles = StyleSheet.create({
  shield: { justifyContent: 'center' },
});
