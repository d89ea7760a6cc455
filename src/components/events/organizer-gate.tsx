import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useOrganizer } from '../../storage';
import { ScreenScrollView, useTheme } from '../../ui';
import { OrganizerError } from './organizer-error';

/** Renders `children` once the events and tasks are loaded. */
export function OrganizerGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  switch (useOrganizer().status) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={t`Loading…`}
          color={colors.primary}
          size="large"
          style={styles.indicator}
        />
      );
    case 'failed':
      return (
        <ScreenScrollView>
          <OrganizerError />
        </ScreenScrollView>
      );
    case 'ready':
      return children;
  }
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
