import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../i18n';
import { type IconGlyph, ProgressBar, ScreenScrollView, SPACING, StatusView } from '../../../ui';

interface ProgressViewProps {
  icon: IconGlyph;
  title: string;
  progress: number;
  /** The button that cancels the work. */
  children?: ReactNode;
}

export function ProgressView({ icon, title, progress, children }: ProgressViewProps): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <ScreenScrollView testID="file-progress">
      <StatusView icon={icon} title={title} message={formatPercent(progress)}>
        <View style={styles.bar}>
          <ProgressBar fraction={progress} label={title} />
        </View>
        {children}
      </StatusView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { width: 240, marginBottom: SPACING.xl },
});
