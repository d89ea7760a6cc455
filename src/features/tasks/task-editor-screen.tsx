import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { DateRow, DiscardSheet } from '../../components';
import { OrganizerGate } from '../../components/events';
import { useOrganizer } from '../../storage';
import {
  Button,
  KeyboardArea,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  TextField,
} from '../../ui';
import { useTaskForm } from './use-task-form';

export function TaskEditorScreen(): ReactNode {
  const { t } = useLingui();
  const { status } = useOrganizer();
  return (
    <Screen>
      {status !== 'ready' && <ScreenHeader title={t`Tasks`} isModal />}
      <OrganizerGate>
        <TaskEditor />
      </OrganizerGate>
    </Screen>
  );
}

function TaskEditor(): ReactNode {
  const { t } = useLingui();
  const form = useTaskForm();
  return (
    <>
      <ScreenHeader title={form.isNew ? t`New task` : t`Edit task`} isModal>
        <Button label={t`Save`} isCompact onPress={form.submitDraft} testID="save-task" />
      </ScreenHeader>
      <KeyboardArea>
        <ScreenScrollView>
          <TextField
            label={t`Title`}
            isProminent
            autoFocus={form.isNew}
            enterKeyHint="done"
            value={form.draft.title}
            error={form.titleError}
            onChangeText={(title) => form.updateDraft({ title })}
          />
          <RowGroup>
            <DateRow
              icon={CalendarDotsIcon}
              title={t`Due`}
              date={form.draft.dueDate}
              emptyOption={{
                title: t`No due date`,
                onSelect: () => form.updateDraft({ dueDate: null }),
              }}
              onSelect={(dueDate) => form.updateDraft({ dueDate })}
              testID="due-date"
            />
          </RowGroup>
          {!form.isNew && (
            <Button
              label={t`Delete task`}
              icon={TrashIcon}
              variant="danger"
              onPress={form.removeTask}
            />
          )}
        </ScreenScrollView>
      </KeyboardArea>
      <DiscardSheet hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}
