import { useLingui } from '@lingui/react/macro';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { DiscardSheet } from '../../../components';
import type { Conflict, DraftError, EditTarget, EventDraft } from '../../../domain/events';
import {
  Banner,
  Button,
  closeScreen,
  ContentColumn,
  Screen,
  ScreenHeader,
  SIZE,
  TextField,
  useBottomPadding,
  useSheetState,
} from '../../../ui';
import { ConflictSheet } from './conflicts/conflict-sheet';
import { RecurrenceSection } from './recurrence/recurrence-section';
import { ReminderSection } from './reminders/reminder-section';
import { ScheduleSection } from './schedule/schedule-section';
import { useDeferredAction } from './use-deferred-action';
import { useEventForm } from './use-event-form';
import { useSaveEvent } from './use-save-event';

const ERRORS_NEAR_FORM_END: DraftError[] = ['untilBeforeStart', 'longNotes'];

interface EventEditorProps {
  initialDraft: EventDraft;
  /** Null for a new event. */
  target: EditTarget | null;
}

export function EventEditor({ initialDraft, target }: EventEditorProps): ReactNode {
  const { t } = useLingui();
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const form = useEventForm(initialDraft, target);
  const { isLoading, isSaved, hasFailed, listConflicts, saveEvent } = useSaveEvent(form, target);
  const [conflicts, setConflicts] = useState<Conflict[]>([]);
  const [conflictSheet, openConflictSheet] = useSheetState();

  function scrollToError(error: DraftError): void {
    if (ERRORS_NEAR_FORM_END.includes(error)) {
      scrollViewRef.current?.scrollToEnd();
    } else {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }

  function submitForm(): void {
    // Saving would detach the occurrence from its series.
    if (target?.scope === 'occurrence' && !form.hasChanges) {
      closeScreen();
      return;
    }
    const firstError = form.submitDraft();
    if (firstError) {
      scrollToError(firstError);
      return;
    }
    const foundConflicts = listConflicts();
    if (foundConflicts.length === 0) {
      saveEvent();
      return;
    }
    setConflicts(foundConflicts);
    openConflictSheet();
  }

  // The conflict check reads every stored event.
  const [isSubmitting, requestSubmit] = useDeferredAction(submitForm);

  return (
    <Screen>
      <ScreenHeader title={target ? t`Edit event` : t`New event`} isModal>
        <Button
          label={t`Save`}
          isCompact
          isBusy={isLoading}
          isDisabled={isSubmitting}
          onPress={requestSubmit}
          testID="save-event"
        />
      </ScreenHeader>
      {hasFailed && (
        <ContentColumn role="alert">
          <Banner
            icon={WarningCircleIcon}
            tone="danger"
            message={t`The event couldn’t be saved. Free up some space on your phone and try again.`}
          />
        </ContentColumn>
      )}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={SIZE.row}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <ContentColumn style={bottomPadding}>
          <TextField
            label={t`Title`}
            isProminent
            autoFocus={target === null}
            enterKeyHint="done"
            value={form.draft.title}
            error={form.errors.emptyTitle ?? form.errors.longTitle}
            onChangeText={(title) => form.updateDraft({ title })}
            testID="event-title"
          />
          <ScheduleSection form={form} />
          {target?.scope !== 'occurrence' && <RecurrenceSection form={form} />}
          <ReminderSection form={form} />
          <TextField
            label={t`Notes`}
            multiline
            scrollEnabled={false}
            value={form.draft.notes}
            error={form.errors.longNotes}
            onChangeText={(notes) => form.updateDraft({ notes })}
            testID="event-notes"
          />
        </ContentColumn>
      </KeyboardAwareScrollView>
      <ConflictSheet {...conflictSheet} conflicts={conflicts} onSave={saveEvent} />
      <DiscardSheet hasUnsavedChanges={form.hasChanges && !isSaved} />
    </Screen>
  );
}
