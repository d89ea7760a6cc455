import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  type CalendarEvent,
  type Conflict,
  type EditTarget,
  findConflicts,
  getOccurrencePath,
  planSave,
  type SavePlan,
} from '../../../domain/events';
import { mergeRecords } from '../../../domain/records';
import { getLocalDate } from '../../../domain/time';
import { useServices } from '../../../services';
import { useExpansionContext, useOrganizer, useStores } from '../../../storage';
import { closeScreen, useShowToast } from '../../../ui';
import type { EventForm } from './use-event-form';

interface EventSaver {
  isLoading: boolean;
  isSaved: boolean;
  hasFailed: boolean;
  listConflicts: () => Conflict[];
  /** Stores the draft, which must be valid, and leaves the editor. */
  saveEvent: () => void;
}

export function useSaveEvent(form: EventForm, target: EditTarget | null): EventSaver {
  const { t } = useLingui();
  const { clock, identifiers } = useServices();
  const { organizer } = useStores();
  const { status, events } = useOrganizer();
  const context = useExpansionContext();
  const showToast = useShowToast();
  // Fixed, so that a second press during the closing transition stores no copy.
  const [id] = useState(identifiers.createUuid);
  const [savedEvent, setSavedEvent] = useState<CalendarEvent | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const leaveEditor = useEffectEvent((event: CalendarEvent) => {
    const { date } = target?.scope === 'series' ? target.occurrence : form.firstOccurrence;
    const path = getOccurrencePath({ event, date });
    const actions = target ? [] : [{ label: t`View`, onPress: () => router.push(path) }];
    showToast({ icon: CheckCircleIcon, tone: 'primary', message: t`Event saved`, actions });
    if (target) {
      router.dismissTo(path);
    } else {
      closeScreen();
    }
  });

  // Runs after the render in which `isSaved` disables the prompt about unsaved changes.
  useEffect(() => {
    if (savedEvent) {
      leaveEditor(savedEvent);
    }
  }, [savedEvent]);

  function createPlan(): SavePlan {
    const updatedAt = clock.getNow().getTime();
    return planSave(form.draft, target, { id, createdAt: updatedAt, updatedAt }, context);
  }

  function listConflicts(): Conflict[] {
    const { event, changes } = createPlan();
    const resultingEvents = mergeRecords(events, changes.events, changes.deletedEventIds);
    const today = getLocalDate(clock.getNow(), context.timeZone);
    return findConflicts(event, resultingEvents, today, context);
  }

  function saveEvent(): void {
    const { event, changes } = createPlan();
    const isWritten = organizer.saveChanges(changes);
    setHasFailed(!isWritten);
    if (isWritten) {
      setSavedEvent((previousEvent) => previousEvent ?? event);
    }
  }

  return {
    isLoading: status === 'loading',
    isSaved: savedEvent !== null,
    hasFailed,
    listConflicts,
    saveEvent,
  };
}
