import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  createOccurrence,
  type DraftError,
  type EditTarget,
  type EventDraft,
  getSeriesRange,
  type Occurrence,
  planSave,
  validateDraft,
} from '../../../domain/events';
import { useExpansionContext } from '../../../storage';
import { useErrorMessages } from './use-error-messages';

const PREVIEW_METADATA = { id: 'preview', createdAt: 0, updatedAt: 0 };

export interface EventForm {
  draft: EventDraft;
  /** The start of the event that saving would store. */
  firstOccurrence: Occurrence;
  hasChanges: boolean;
  /** The message of each error to show. An empty title is shown only after `submitDraft`. */
  errors: Partial<Record<DraftError, string>>;
  updateDraft: (changes: Partial<EventDraft>) => void;
  /** Returns the first error, if any, and announces it to screen readers. */
  submitDraft: () => DraftError | undefined;
}

export interface FormSectionProps {
  form: EventForm;
}

export function useEventForm(initialDraft: EventDraft, target: EditTarget | null): EventForm {
  const context = useExpansionContext();
  const errorMessages = useErrorMessages();
  const [draft, setDraft] = useState(initialDraft);
  const [initialJson] = useState(() => JSON.stringify(initialDraft));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateDraft(draft, context.hijriAdjustmentDays);
  const visibleErrors = errors.filter((error) => isSubmitted || error !== 'emptyTitle');
  const { event } = planSave(draft, target, PREVIEW_METADATA, context);
  const { firstDay } = getSeriesRange(event, context.hijriAdjustmentDays);

  function submitDraft(): DraftError | undefined {
    const [firstError] = errors;
    setIsSubmitted(true);
    if (firstError) {
      AccessibilityInfo.announceForAccessibility(errorMessages[firstError]);
    }
    return firstError;
  }

  return {
    draft,
    firstOccurrence: createOccurrence(event, firstDay, context),
    hasChanges: JSON.stringify(draft) !== initialJson,
    errors: Object.fromEntries(visibleErrors.map((error) => [error, errorMessages[error]])),
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    submitDraft,
  };
}
