import { useLingui } from '@lingui/react/macro';

import type { LabeledCount } from './files/summary-card';

/** A list is null while it is unknown. */
type RecordLists = Record<'events' | 'tasks' | 'bookmarks', readonly unknown[] | null>;

export function useRecordCounts({ events, tasks, bookmarks }: RecordLists): LabeledCount[] {
  const { t } = useLingui();
  return [
    { label: t`Events`, count: events?.length ?? null },
    { label: t`Tasks`, count: tasks?.length ?? null },
    { label: t`Bookmarks`, count: bookmarks?.length ?? null },
  ];
}
