import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/button';
import { Text } from '../text';
import { SIZE, SPACING } from '../theme/metrics';
import { ContentColumn } from './screen';

/** Returns to the previous screen, or to Home if a link opened this screen first. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface HeaderProps {
  title: string;
  /** The buttons at the header's end. */
  children?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** Shows a close icon in place of the back icon. */
  isModal?: boolean;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, isModal = false, children }: ScreenHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <ContentColumn style={styles.header}>
      <IconButton
        icon={isModal ? XIcon : CaretLeftIcon}
        label={isModal ? t`Close` : t`Back`}
        isDirectional
        onPress={closeScreen}
        testID="close-screen"
      />
      <Text
        role="heading"
        variant="bodyLarge"
        font="semibold"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ContentColumn>
  );
}

/** The header of a tab. */
export function TabHeader({
  title,
  subtitle,
  children,
}: HeaderProps & { subtitle?: string }): ReactNode {
  return (
    <ContentColumn style={styles.header}>
      <View style={styles.tabTitle}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  title: { flex: 1 },
  tabTitle: { flex: 1, paddingStart: SPACING.xs },
  actions: { minWidth: SIZE.touchTarget, flexDirection: 'row', gap: SPACING.sm },
});
