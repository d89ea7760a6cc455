import { useLingui } from '@lingui/react/macro';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import {
  type CalendarEvent,
  type EditScope,
  type Occurrence,
  planDeletion,
} from '../../../domain/events';
import { useServices } from '../../../services';
import { useExpansionContext, useStores } from '../../../storage';
import { useShowToast } from '../../../ui';

const FAILURE_TOAST = { icon: WarningCircleIcon, tone: 'danger' } as const;

/** The returned function shows a toast with Undo, or an error, and returns whether it deleted. */
export function useDeleteEvent(): (occurrence: Occurrence, scope: EditScope) => boolean {
  const { t } = useLingui();
  const { clock } = useServices();
  const { organizer } = useStores();
  const context = useExpansionContext();
  const showToast = useShowToast();

  function restoreEvent(event: CalendarEvent): void {
    if (!organizer.saveChanges({ events: [{ ...event, updatedAt: clock.getNow().getTime() }] })) {
      showToast({
        ...FAILURE_TOAST,
        message: t`The event couldn’t be restored.`,
        actions: [{ label: t`Retry`, onPress: () => restoreEvent(event) }],
      });
    }
  }

  return (occurrence, scope) => {
    const changes = planDeletion(occurrence, scope, clock.getNow().getTime(), context);
    if (!organizer.saveChanges(changes)) {
      showToast({
        ...FAILURE_TOAST,
        message: t`The event couldn’t be deleted. Free up some space on your phone and try again.`,
      });
      return false;
    }
    showToast({
      icon: TrashIcon,
      tone: 'primary',
      message: t`Event deleted`,
      actions: [{ label: t`Undo`, onPress: () => restoreEvent(occurrence.event) }],
    });
    return true;
  };
}
