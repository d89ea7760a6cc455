import { type Job, mapWithProgress } from '../../progress';
import { SkippedEventError } from '../errors';
import { convertUidToId, getSeriesId } from '../event-ids';
import { parseSourceEvent, type SourceEvent } from '../parse/source-event';
import { getSourceMinute } from '../parse/source-time';
import { createIanaZone, createZoneResolver } from '../parse/source-zone';
import { assertEventCount, splitComponents } from '../parse/split-components';
import { readTextLine } from '../parse/text-line';
import { convertEvent } from './convert-event';
import type { ImportContext, ImportEntry } from './import-plan';

const PARSING_PROGRESS = 0.5;

function createSkippedEntry(error: unknown, title: string): ImportEntry {
  if (error instanceof SkippedEventError) {
    return { status: 'skipped', title, reason: error.reason };
  }
  throw error;
}

/** Identifies an event whose UID is missing, or is shared by unrelated events. */
function getContentKey({ start, end, title }: SourceEvent): string {
  return convertUidToId(`${getSourceMinute(start)}-${getSourceMinute(end)}-${title}`);
}

function getEventId(source: SourceEvent, master: SourceEvent | undefined, groupId: string): string {
  if (source.recurrenceId !== null) {
    return `${groupId}_override_${getSourceMinute(source.recurrenceId)}`;
  }
  const isUnrelated =
    source !== master &&
    source.sequence === master?.sequence &&
    getContentKey(source) !== getContentKey(master);
  return isUnrelated ? `${groupId}_${getContentKey(source)}` : groupId;
}

/** Converts the components that share a UID: a series, its overrides and their older revisions. */
function convertGroup(
  groupId: string,
  group: SourceEvent[],
  context: ImportContext,
): ImportEntry[] {
  const { existingIds, defaultTitle } = context;
  const sources = [...group].sort((first, second) => second.sequence - first.sequence);
  const master = sources.find(({ recurrenceId }) => recurrenceId === null);
  const overriddenTimes = sources.flatMap(({ recurrenceId }) => recurrenceId ?? []);
  const isStored = existingIds.has(groupId) || existingIds.has(getSeriesId(groupId));
  const usedIds = new Set<string>();

  function convertSource(source: SourceEvent): ImportEntry {
    const id = getEventId(source, master, groupId);
    const title = source.title || defaultTitle;
    if (isStored || existingIds.has(id) || usedIds.has(id)) {
      return { status: 'duplicate', title };
    }
    usedIds.add(id);
    try {
      return convertEvent(source, id, source === master ? overriddenTimes : [], context);
    } catch (error) {
      return createSkippedEntry(error, title);
    }
  }

  return sources.map(convertSource);
}

function countAddedEvents(entries: ImportEntry[]): number {
  return entries.reduce(
    (sum, entry) => sum + (entry.status === 'added' ? entry.events.length : 0),
    0,
  );
}

/**
 * Returns an entry for each component of an iCalendar file, grouped by UID. A group must be saved
 * whole, since its first id marks all of it as imported. Throws `CalendarFileError`.
 */
export function* planImport(text: string, context: ImportContext): Job<ImportEntry[][]> {
  const components = splitComponents(text);
  const floatingZone = createIanaZone(context.timeZone);
  const resolveZone = createZoneResolver(components.timeZones);
  const sourceGroups = new Map<string, SourceEvent[]>();
  const unparsedGroups: ImportEntry[][] = [];
  let eventCount = 0;

  function parseEntry(componentText: string): void {
    try {
      const source = parseSourceEvent(componentText, floatingZone, resolveZone);
      const groupId = convertUidToId(source.uid) || getContentKey(source);
      const group = sourceGroups.get(groupId) ?? [];
      group.push(source);
      sourceGroups.set(groupId, group);
    } catch (error) {
      const title = readTextLine(componentText, 'SUMMARY') || context.defaultTitle;
      unparsedGroups.push([createSkippedEntry(error, title)]);
    }
  }

  function convertEntries([groupId, group]: [string, SourceEvent[]]): ImportEntry[] {
    const entries = convertGroup(groupId, group, context);
    eventCount += countAddedEvents(entries);
    assertEventCount(eventCount);
    return entries;
  }

  yield* mapWithProgress(components.entries, parseEntry, 0, PARSING_PROGRESS);
  const groups = yield* mapWithProgress([...sourceGroups], convertEntries, PARSING_PROGRESS);
  return [...unparsedGroups, ...groups];
}
