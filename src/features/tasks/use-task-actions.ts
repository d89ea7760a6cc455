import { useLingui } from '@lingui/react/macro';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { Task } from '../../domain/tasks';
import { useServices } from '../../services';
import { useStores } from '../../storage';
import { useShowToast } from '../../ui';

/** Each returns whether the change was stored, and shows an error if it was not. */
interface TaskActions {
  saveTask: (task: Task) => boolean;
  deleteTask: (task: Task) => boolean;
}

export function useTaskActions(): TaskActions {
  const { t } = useLingui();
  const { clock } = useServices();
  const { organizer } = useStores();
  const showToast = useShowToast();

  const saveChanges: typeof organizer.saveChanges = (changes) => {
    const isWritten = organizer.saveChanges(changes);
    if (!isWritten) {
      showToast({
        icon: WarningCircleIcon,
        tone: 'danger',
        message: t`Your change couldn’t be saved. Free up some space on your phone and try again.`,
      });
    }
    return isWritten;
  };

  function saveTask(task: Task): boolean {
    return saveChanges({ tasks: [{ ...task, updatedAt: clock.getNow().getTime() }] });
  }

  function deleteTask(task: Task): boolean {
    const isDeleted = saveChanges({ deletedTaskIds: [task.id] });
    if (isDeleted) {
      showToast({
        icon: TrashIcon,
        tone: 'primary',
        message: t`Task deleted`,
        actions: [{ label: t`Undo`, onPress: () => saveTask(task) }],
      });
    }
    return isDeleted;
  }

  return { saveTask, deleteTask };
}
