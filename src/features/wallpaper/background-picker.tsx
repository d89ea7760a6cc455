import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_IDS, type BackgroundId } from '../../domain/wallpaper';
import { SPACING } from '../../ui';
import { BackgroundSwatch } from './background-swatch';

const COLUMN_LENGTH = Math.ceil(BACKGROUND_IDS.length / 2);
const COLUMNS = [BACKGROUND_IDS.slice(0, COLUMN_LENGTH), BACKGROUND_IDS.slice(COLUMN_LENGTH)];

interface BackgroundPickerProps {
  selectedId: BackgroundId;
  onSelect: (backgroundId: BackgroundId) => void;
}

/** A column of swatches at each side of its parent, whose middle holds the preview. */
export function BackgroundPicker({ selectedId, onSelect }: BackgroundPickerProps): ReactNode {
  const { t } = useLingui();
  return (
    <View
      role="radiogroup"
      aria-label={t`Background`}
      style={[StyleSheet.absoluteFill, styles.columns]}
    >
      {COLUMNS.map((ids, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {ids.map((id) => (
            <BackgroundSwatch
              key={id}
              backgroundId={id}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  column: { justifyContent: 'center', gap: SPACING.xs },
});
