import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ContentColumn, useBottomPadding } from './screen';

/** Keeps a screen's main button below its scrolling content. */
export function ActionFooter({ children }: { children: ReactNode }): ReactNode {
  return <ContentColumn style={[styles.footer, useBottomPadding()]}>{children}</ContentColumn>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
