import type { OrganizerRecord } from './record-schema';

/** A saved record replaces the one with its id. Returns `records` itself if nothing changes. */
export function mergeRecords<Item extends OrganizerRecord>(
  records: readonly Item[],
  savedRecords: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): readonly Item[] {
  if (savedRecords.length === 0 && deletedIds.length === 0) {
    return records;
  }
  const savedById = new Map(savedRecords.map((record) => [record.id, record]));
  const removedIds = new Set([...deletedIds, ...savedById.keys()]);
  return [...records.filter(({ id }) => !removedIds.has(id)), ...savedById.values()];
}
