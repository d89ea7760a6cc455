import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook, ThemeProvider } from '../theme/theme';
import { ContentColumn, FocusedStatusBar, useBottomPadding } from './screen';

// Used until the hero is measured.
const ESTIMATED_HERO_HEIGHT = 270;
const OVERSCROLL_HEIGHT = 220;

interface HeroScreenProps {
  /** Stays in place behind the status bar and the hero while the content scrolls. */
  backdrop: ReactNode;
  /** The backdrop's bottom color, which continues it when the user pulls the content down. */
  overscrollColor: string;
  /** Rendered in the `overlay` scheme. */
  hero: ReactNode;
  /** The part that takes the spare height. */
  flexiblePart: 'hero' | 'content';
  children: ReactNode;
}

/** A screen with a picture at the top and its content on a rounded panel below. */
export function HeroScreen({
  backdrop,
  overscrollColor,
  hero,
  flexiblePart,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [heroHeight, setHeroHeight] = useState(ESTIMATED_HERO_HEIGHT);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.backdrop}>
        <View style={{ height: insets.top + heroHeight + RADIUS.sheet }}>{backdrop}</View>
        <View style={{ height: OVERSCROLL_HEIGHT, backgroundColor: overscrollColor }} />
      </View>
      <ScrollView contentContainerStyle={styles.flexible} showsVerticalScrollIndicator={false}>
        <View
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
          style={flexiblePart === 'hero' && styles.flexible}
        >
          <ThemeProvider scheme="overlay">
            <FocusedStatusBar />
            {hero}
          </ThemeProvider>
        </View>
        <View style={[styles.panel, flexiblePart === 'content' && styles.flexible]}>
          <ContentColumn style={bottomPadding}>{children}</ContentColumn>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, width: '100%', height: '100%', overflow: 'hidden' },
  flexible: { flexGrow: 1 },
  panel: {
    paddingTop: SPACING.lg,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
