import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/time';
import { Card, Chip, SPACING, Text } from '../../ui';
import type { AgendaItem } from './use-agenda';

interface DayFooterProps {
  date: IsoDate;
  /** The rows above the footer. */
  items: AgendaItem[];
}

/** Adds an event or a task to the day, and says so if the day has neither. */
export function DayFooter({ date, items }: DayFooterProps): ReactNode {
  const { t } = useLingui();
  const isFree = items.every(({ kind }) => kind === 'occasion');
  return (
    <View style={items.length > 0 && styles.belowRows}>
      {isFree ? (
        <Card style={styles.card}>
          <Text color="textSecondary" isCentered>{t`Nothing planned for this day`}</Text>
          <AddButtons date={date} />
        </Card>
      ) : (
        <AddButtons date={date} />
      )}
    </View>
  );
}

function AddButtons({ date }: { date: IsoDate }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.actions}>
      <Chip
        icon={PlusIcon}
        title={t`Add an event`}
        isSelected
        onPress={() => router.push({ pathname: '/events/new', params: { date } })}
      />
      <Chip
        icon={PlusIcon}
        title={t`Add a task`}
        isSelected
        onPress={() => router.push({ pathname: '/tasks/edit', params: { date } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  belowRows: { paddingTop: SPACING.md },
  card: { gap: SPACING.sm, padding: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
