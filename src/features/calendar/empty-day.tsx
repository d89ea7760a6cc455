import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/time';
import { Card, Chip, SPACING, Text } from '../../ui';

export function EmptyDay({ date }: { date: IsoDate }): ReactNode {
  const { t } = useLingui();
  return (
    <Card style={styles.card}>
      <Text color="textSecondary" isCentered>{t`Nothing planned for this day`}</Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
