import * as v from 'valibot';

export const idSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    ({ received }) => `Expected lowercase letters, digits and hyphens but received ${received}`,
  ),
);

/** Accepts an option of `picklist` in any letter case, and with spaces around it. */
export function createKeywordSchema<Keyword extends string>(
  picklist: v.GenericSchema<Keyword>,
): v.GenericSchema<string, Keyword> {
  return v.pipe(v.string(), v.trim(), v.toLowerCase(), picklist);
}

/** Rejects an unknown field, so that a misspelled one is not ignored. */
export function createRecordSchema<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.StrictObjectSchema<Entries, v.ErrorMessage<v.StrictObjectIssue>> {
  return v.strictObject(entries, ({ expected, message }) => {
    if (expected === 'Object') {
      return message;
    }
    return expected === 'never'
      ? `Unknown field; the fields are ${Object.keys(entries).join(', ')}`
      : 'The field is missing';
  });
}

/** Accepts the identifier of a record in `fileName`, and outputs that record. */
export function createReferenceSchema<Entry extends { id: string }>(
  records: Entry[],
  fileName: string,
): v.GenericSchema<string, Entry> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform((id) => records.find((record) => record.id === id) ?? id),
    v.custom<Entry>(
      (recordOrId) => typeof recordOrId !== 'string',
      ({ received }) => `Expected an id from ${fileName} but received ${received}`,
    ),
  );
}
