import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRAYER_ICONS } from '../../components';
import { PRAYER_NAMES, useCityName } from '../../i18n';
import { Icon, ICON_SIZE, SPACING, Text } from '../../ui';
import { TableRow } from './table-row';

export function HeaderRow(): ReactNode {
  const { t } = useLingui();
  const cityName = useCityName();
  return (
    <TableRow
      dateCell={
        <Text variant="micro" font="semibold" numberOfLines={2}>
          {cityName}
        </Text>
      }
      renderTimeCell={(name) => (
        <>
          <Icon glyph={PRAYER_ICONS[name]} color="primary" size={ICON_SIZE.small} />
          <Text variant="micro" font="regular" color="textSecondary" isCentered style={styles.name}>
            {t(PRAYER_NAMES[name])}
          </Text>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, a long name extends into the columns beside it.
  name: { alignSelf: 'stretch', marginHorizontal: -SPACING.xs },
});
