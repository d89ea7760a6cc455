import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOtherCalendar, isYearAmbiguous } from '../../domain/calendar';
import { getTaskGroup, type Task } from '../../domain/tasks';
import type { IsoDate } from '../../domain/time';
import { useFormatter } from '../../i18n';
import { useSetting } from '../../storage';
import { SelectionMark, SIZE, SPACING, Text, Touchable } from '../../ui';
import { useTaskActions } from './use-task-actions';

interface TaskRowProps {
  task: Task;
  today: IsoDate;
  /** The date of the enclosing list, which the row does not repeat. */
  listDate?: IsoDate;
}

export function TaskRow({ task, today, listDate }: TaskRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDate, joinDetails } = useFormatter();
  const { saveTask } = useTaskActions();
  const calendar = useSetting('primaryCalendar');
  const { id, title, dueDate, isDone } = task;
  const isOverdue = getTaskGroup(task, today) === 'overdue';
  const includesYear = dueDate !== null && isYearAmbiguous(dueDate, today);
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={title}
        hasHaptic
        onPress={() => saveTask({ ...task, isDone: !isDone })}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isDone} />
      </Touchable>
      <Touchable
        onPress={() => router.push({ pathname: '/tasks/edit', params: { id } })}
        style={styles.summary}
      >
        <Text color={isDone ? 'textSecondary' : 'text'} style={isDone && styles.doneTitle}>
          {title}
        </Text>
        {dueDate !== null && dueDate !== listDate && (
          <Text variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
            {joinDetails([
              ...(isOverdue && listDate ? [t`Overdue`] : []),
              formatDate(dueDate, calendar, { includesYear }),
              formatDate(dueDate, getOtherCalendar(calendar), { includesYear }),
            ])}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.md },
  summary: {
    flex: 1,
    justifyContent: 'center',
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
