import { useLingui } from '@lingui/react/macro';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toggleElement, WALLPAPER_ELEMENTS, type WallpaperElement } from '../../domain/wallpaper';
import { Chip, SPACING } from '../../ui';

// The chips wrap in pairs, so that a narrow screen has two even rows.
const ELEMENT_PAIRS = [WALLPAPER_ELEMENTS.slice(0, 2), WALLPAPER_ELEMENTS.slice(2)];

interface ElementChipsProps {
  elements: WallpaperElement[];
  onChange: (elements: WallpaperElement[]) => void;
}

export function ElementChips({ elements, onChange }: ElementChipsProps): ReactNode {
  const { t } = useLingui();
  const titles: Record<WallpaperElement, string> = {
    dates: t({ message: 'Dates', context: 'wallpaper element' }),
    prayers: t({ message: 'Prayers', context: 'wallpaper element' }),
    tasks: t({ message: 'Tasks', context: 'wallpaper element' }),
    events: t({ message: 'Events', context: 'wallpaper element' }),
  };

  function renderChip(element: WallpaperElement): ReactNode {
    const isSelected = elements.includes(element);
    return (
      <View key={element} style={styles.cell}>
        <Chip
          role="checkbox"
          title={titles[element]}
          icon={isSelected ? CheckIcon : PlusIcon}
          isSelected={isSelected}
          onPress={() => onChange(toggleElement(elements, element))}
          testID={`element-${element}`}
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={t`Shown on the wallpaper`} style={styles.row}>
      {ELEMENT_PAIRS.map((pair, pairIndex) => (
        <View key={pairIndex} style={[styles.row, styles.cell]}>
          {pair.map(renderChip)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
