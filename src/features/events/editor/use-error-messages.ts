import { useLingui } from '@lingui/react/macro';

import { type DraftError, MAX_NOTES_LENGTH } from '../../../domain/events';
import { MAX_TITLE_LENGTH } from '../../../domain/records';
import { useFormatter } from '../../../i18n';

export function useErrorMessages(): Record<DraftError, string> {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const maxTitleLength = formatNumber(MAX_TITLE_LENGTH);
  const maxNotesLength = formatNumber(MAX_NOTES_LENGTH);
  return {
    emptyTitle: t`Give the event a title.`,
    longTitle: t`Shorten the title to ${maxTitleLength} characters or fewer.`,
    longDuration: t`An event can last up to a year. Choose an earlier end date.`,
    untilBeforeStart: t`The series ends before it starts. Choose a later date.`,
    longNotes: t`Shorten the notes to ${maxNotesLength} characters or fewer.`,
  };
}
