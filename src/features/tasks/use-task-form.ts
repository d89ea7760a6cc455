import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { isSupportedDate } from '../../domain/calendar';
import { MAX_TITLE_LENGTH, titleSchema } from '../../domain/records';
import type { Task } from '../../domain/tasks';
import { useFormatter } from '../../i18n';
import { type Services, useServices } from '../../services';
import { useOrganizer } from '../../storage';
import { closeScreen } from '../../ui';
import { useTaskActions } from './use-task-actions';

interface TaskForm {
  draft: Task;
  isNew: boolean;
  titleError: string | undefined;
  hasUnsavedChanges: boolean;
  updateDraft: (changes: Partial<Task>) => void;
  submitDraft: () => void;
  removeTask: () => void;
}

function createEmptyTask({ clock, identifiers }: Services, dateParameter: string): Task {
  const createdAt = clock.getNow().getTime();
  const dueDate = isSupportedDate(dateParameter) ? dateParameter : null;
  return {
    id: identifiers.createUuid(),
    title: '',
    dueDate,
    isDone: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Edits the task with the route's `id`, or a new one that is due on the route's `date`. */
export function useTaskForm(): TaskForm {
  const { t } = useLingui();
  const { id, date } = useLocalSearchParams();
  const { tasks } = useOrganizer();
  const { saveTask, deleteTask } = useTaskActions();
  const services = useServices();
  const maxTitleLength = useFormatter().formatNumber(MAX_TITLE_LENGTH);
  const [storedTask] = useState(() => tasks.find((task) => task.id === id));
  const [initialTask] = useState(() => storedTask ?? createEmptyTask(services, String(date)));
  const [draft, setDraft] = useState(initialTask);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'finished'>('editing');

  // Runs after the render that disables the prompt about unsaved changes.
  useEffect(() => {
    if (status === 'finished') {
      closeScreen();
    }
  }, [status]);

  const title = v.safeParse(titleSchema, draft.title);
  const titleError =
    draft.title.trim() === ''
      ? t`Give the task a title.`
      : t`Shorten the title to ${maxTitleLength} characters or fewer.`;
  const hasChanges = draft.title !== initialTask.title || draft.dueDate !== initialTask.dueDate;
  return {
    draft,
    isNew: storedTask === undefined,
    titleError: status === 'rejected' && !title.success ? titleError : undefined,
    hasUnsavedChanges: hasChanges && status !== 'finished',
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    submitDraft: () =>
      setStatus(
        title.success && saveTask({ ...draft, title: title.output }) ? 'finished' : 'rejected',
      ),
    removeTask: () => setStatus(deleteTask(initialTask) ? 'finished' : status),
  };
}
