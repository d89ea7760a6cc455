import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../controls/touchable';
import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import { SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

const TAB_ICON_SIZE = 25;
const MAX_TAB_WIDTH = 128;

interface Tab {
  name: string;
  label: string;
  icon: IconGlyph;
}

interface TabNavigation {
  navigate: (name: string) => void;
}

interface TabBarProps {
  tabs: Tab[];
  selectedName: string | undefined;
  navigation: TabNavigation;
}

export function TabBar({ tabs, selectedName, navigation }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          isSelected={tab.name === selectedName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Tab {
  isSelected: boolean;
  navigation: TabNavigation;
}

function TabButton({ name, label, icon, isSelected, navigation }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      hasHaptic
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
      testID={`tab-${name}`}
    >
      <Icon
        glyph={icon}
        color={color}
        size={TAB_ICON_SIZE}
        weight={isSelected ? 'fill' : 'regular'}
      />
      <Text
        variant="micro"
        font={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_TAB_WIDTH,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
  },
}));
