import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../components';
import { OrganizerGate } from '../../components/events';
import { compareTasks, getTaskGroup, TASK_GROUPS, type TaskGroup } from '../../domain/tasks';
import { useOrganizer, usePhoneTimeZone } from '../../storage';
import {
  Button,
  GroupItem,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenList,
  ScreenScrollView,
  Section,
  SPACING,
  StatusView,
} from '../../ui';
import { TaskRow } from './task-row';

function openNewTask(): void {
  router.push('/tasks/edit');
}

export function TasksScreen(): ReactNode {
  const { t } = useLingui();
  const { status, tasks } = useOrganizer();
  return (
    <Screen>
      <ScreenHeader title={t`Tasks`}>
        {status === 'ready' && (
          <IconButton icon={PlusIcon} label={t`New task`} variant="primary" onPress={openNewTask} />
        )}
      </ScreenHeader>
      <OrganizerGate>{tasks.length === 0 ? <NoTasks /> : <TaskList />}</OrganizerGate>
    </Screen>
  );
}

function NoTasks(): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenScrollView>
      <StatusView
        icon={ListChecksIcon}
        title={t`No tasks yet`}
        message={t`A task with a due date also appears in your calendar and on Home.`}
      >
        <Button label={t`Add a task`} icon={PlusIcon} onPress={openNewTask} />
      </StatusView>
    </ScreenScrollView>
  );
}

function TaskList(): ReactNode {
  const { t } = useLingui();
  const { tasks } = useOrganizer();
  const today = useToday(usePhoneTimeZone());
  const titles: Record<TaskGroup, string> = {
    overdue: t`Overdue`,
    today: t`Today`,
    upcoming: t({ message: 'Upcoming', context: 'tasks' }),
    undated: t`No due date`,
    done: t({ message: 'Done', context: 'tasks' }),
  };
  const items = TASK_GROUPS.flatMap((group) =>
    tasks
      .filter((task) => getTaskGroup(task, today) === group)
      .sort(compareTasks)
      .map((task, index, groupTasks) => ({
        task,
        group,
        isFirst: index === 0,
        isLast: index === groupTasks.length - 1,
      })),
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item: { task, group, isFirst, isLast } }) => (
        <View style={isLast && styles.lastItem}>
          {isFirst && <Section title={titles[group]} />}
          <GroupItem isFirst={isFirst} isLast={isLast}>
            <TaskRow task={task} today={today} />
          </GroupItem>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  lastItem: { paddingBottom: SPACING.xl },
});
