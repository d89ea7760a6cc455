import { useLingui } from '@lingui/react/macro';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../icon';
import { RADIUS, SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { IconButton } from './button';
import { TextInput } from './text-input';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon glyph={MagnifyingGlassIcon} color="textSecondary" />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChange}
        placeholder={label}
        role="searchbox"
        style={styles.input}
        testID="search-field"
        value={query}
      />
      {query !== '' && (
        <IconButton
          icon={XIcon}
          label={t`Clear search`}
          isTransparent
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0 },
}));
