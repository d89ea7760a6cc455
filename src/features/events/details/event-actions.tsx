import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';

import { CardPair } from '../../../components';
import type { EditScope, Occurrence } from '../../../domain/events';
import { useFormatter } from '../../../i18n';
import { describeRecurrence } from '../../../i18n/events';
import { useSetting } from '../../../storage';
import {
  ActionFooter,
  Button,
  Icon,
  ICON_SIZE,
  LinkRow,
  Row,
  RowGroup,
  type RowLabelProps,
  Sheet,
  Touchable,
  useSheetState,
} from '../../../ui';

type EventAction = 'edit' | 'delete';

interface EventActionsProps {
  occurrence: Occurrence;
  onDelete: (scope: EditScope) => void;
}

/** The Edit and Delete buttons. For a series, each first asks for its scope. */
export function EventActions({
  occurrence: { event, date },
  onDelete,
}: EventActionsProps): ReactNode {
  const { i18n, t } = useLingui();
  const formatter = useFormatter();
  const calendar = useSetting('primaryCalendar');
  const [sheet, openSheet] = useSheetState();
  const [pendingAction, setPendingAction] = useState<EventAction>('edit');
  const ScopeRow = pendingAction === 'edit' ? LinkRow : DeletionRow;

  function performAction(action: EventAction, scope: EditScope): void {
    sheet.onClose();
    if (action === 'delete') {
      onDelete(scope);
    } else {
      router.navigate({ pathname: '/events/[id]/edit', params: { id: event.id, date, scope } });
    }
  }

  function requestAction(action: EventAction): void {
    if (event.recurrence === null) {
      performAction(action, 'series');
    } else {
      setPendingAction(action);
      openSheet();
    }
  }

  return (
    <ActionFooter>
      <CardPair>
        <Button
          label={t`Edit`}
          icon={PencilSimpleIcon}
          onPress={() => requestAction('edit')}
          testID="edit-event"
        />
        <Button
          label={t`Delete`}
          icon={TrashIcon}
          variant="danger"
          onPress={() => requestAction('delete')}
          testID="delete-event"
        />
      </CardPair>
      <Sheet
        {...sheet}
        title={pendingAction === 'edit' ? t`Edit a repeating event` : t`Delete a repeating event`}
      >
        <RowGroup>
          <ScopeRow
            icon={CalendarBlankIcon}
            title={t`This occurrence`}
            subtitle={formatter.formatDate(date, calendar, { includesWeekday: true })}
            onPress={() => performAction(pendingAction, 'occurrence')}
            testID="scope-occurrence"
          />
          <ScopeRow
            icon={RepeatIcon}
            title={t`The whole series`}
            subtitle={describeRecurrence(i18n, formatter, event)}
            onPress={() => performAction(pendingAction, 'series')}
          />
        </RowGroup>
      </Sheet>
    </ActionFooter>
  );
}

interface DeletionRowProps extends RowLabelProps {
  onPress: () => void;
  testID?: string;
}

/** It deletes at once, so it must not look like a link. */
function DeletionRow({ onPress, testID, ...label }: DeletionRowProps): ReactNode {
  const trashIcon = <Icon glyph={TrashIcon} color="danger" size={ICON_SIZE.small} />;
  return (
    <Touchable onPress={onPress} testID={testID}>
      <Row {...label} iconColor="danger" accessory={trashIcon} />
    </Touchable>
  );
}
