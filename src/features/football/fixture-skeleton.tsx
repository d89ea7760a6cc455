import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createRange } from '../../domain/math';
import { ContentColumn, createStylesHook, RADIUS, RowGroup, SPACING, Text } from '../../ui';
import { CREST_SIZE, Shield } from './club-crest';

const ROW_COUNT = 4;

export function FixtureSkeleton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const label = t`Loading matches…`;
  const club = (
    <View style={styles.column}>
      <Shield size={CREST_SIZE.regular} />
      <View style={styles.bar} />
    </View>
  );
  return (
    <ContentColumn accessible role="progressbar" aria-label={label}>
      <Text variant="caption" font="semibold" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <RowGroup>
        {createRange(ROW_COUNT).map((index) => (
          <View key={index} style={styles.row}>
            {club}
            <View style={styles.column}>
              <View style={[styles.bar, styles.kickoffBar]} />
              <View style={styles.bar} />
            </View>
            {club}
          </View>
        ))}
      </RowGroup>
    </ContentColumn>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { paddingHorizontal: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  column: { alignItems: 'center', gap: SPACING.sm },
  bar: { width: 56, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  kickoffBar: { width: 80, height: 18 },
}));
