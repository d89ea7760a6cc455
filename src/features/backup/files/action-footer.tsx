import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, ContentColumn, SPACING, useBottomPadding } from '../../../ui';

interface ActionFooterProps {
  /** Why the last press of the button failed. */
  errorMessage?: string;
  children: ReactNode;
}

/** Keeps a screen's main button below its scrolling content. */
export function ActionFooter({ errorMessage, children }: ActionFooterProps): ReactNode {
  return (
    <ContentColumn style={[styles.footer, useBottomPadding()]}>
      {errorMessage !== undefined && (
        <Banner icon={WarningCircleIcon} tone="danger" message={errorMessage} />
      )}
      {children}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
