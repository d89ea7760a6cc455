import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING, Text, Touchable } from '../../ui';

/** The links that both stores require. `children` are further links, shown first. */
export function PaywallFooter({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.footer}>
      {children}
      <FooterLink label={t`Terms`} onPress={() => router.navigate('/terms')} />
      <FooterLink label={t`Privacy`} onPress={() => router.navigate('/privacy')} />
    </View>
  );
}

interface FooterLinkProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
  testID?: string;
}

export function FooterLink({ label, isDisabled, onPress, testID }: FooterLinkProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.link} testID={testID}>
      <Text variant="label" font="semibold" color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -SPACING.sm,
  },
  link: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
