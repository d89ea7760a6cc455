import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconGlyph,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SPACING,
  Text,
} from '../../ui';

export function LegalDocument({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {/* The content has no control, so a keyboard can scroll it only if it takes the focus. */}
      <ScreenScrollView focusable>
        <RowGroup>{children}</RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

interface ClauseProps {
  icon: IconGlyph;
  title: string;
  text: string;
}

export function Clause({ icon, title, text }: ClauseProps): ReactNode {
  return (
    <View style={styles.clause}>
      <View style={styles.heading}>
        <Icon glyph={icon} color="primary" weight="duotone" />
        <Text role="heading" font="semibold" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clause: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
