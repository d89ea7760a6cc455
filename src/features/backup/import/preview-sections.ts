import { resolveDateFields } from '../../../domain/calendar';
import type { AddedEntry, ImportEntry } from '../../../domain/icalendar';
import { getElement } from '../../../domain/math';
import { convertToEpochDay } from '../../../domain/time';

/** In the order of display: what needs the user's attention is first. */
const SECTION_NAMES = ['skipped', 'changed', 'exact', 'duplicate'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

export type PreviewSections = Record<SectionName, ImportEntry[]>;

export type PreviewItem =
  | { kind: 'heading'; section: SectionName }
  | { kind: 'entry'; entry: ImportEntry; isFirst: boolean; isLast: boolean };

function sortLatestFirst(entries: AddedEntry[]): AddedEntry[] {
  return entries
    .map((entry) => {
      const { start, calendar } = getElement(entry.events, 0);
      return { entry, startDay: convertToEpochDay(resolveDateFields(start, calendar, 0)) };
    })
    .sort((first, second) => second.startDay - first.startDay)
    .map(({ entry }) => entry);
}

export function createSections(groups: ImportEntry[][]): PreviewSections {
  const entries = groups.flat();
  const addedEntries = sortLatestFirst(entries.filter((entry) => entry.status === 'added'));
  return {
    skipped: entries.filter(({ status }) => status === 'skipped'),
    changed: addedEntries.filter(({ changes }) => changes.length > 0),
    exact: addedEntries.filter(({ changes }) => changes.length === 0),
    duplicate: entries.filter(({ status }) => status === 'duplicate'),
  };
}

/** Flattens the sections that have entries, for a virtualized list. */
export function listPreviewItems(sections: PreviewSections): PreviewItem[] {
  return SECTION_NAMES.filter((section) => sections[section].length > 0).flatMap((section) => [
    { kind: 'heading', section },
    ...sections[section].map((entry, index, entries): PreviewItem => ({
      kind: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}
