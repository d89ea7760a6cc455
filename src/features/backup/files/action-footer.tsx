import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContentColumn, SPACING, useBottomPadding } from '../../../ui';

/** Keeps a screen's main button below its scrolling content. */
export function ActionFooter({ children }: { children: ReactNode }): ReactNode {
  return <ContentColumn style={[styles.footer, useBottomPadding()]}>{children}</ContentColumn>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
