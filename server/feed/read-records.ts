import { readFileSync } from 'node:fs';

import JSON5 from 'json5';
import * as v from 'valibot';

import { type DataProblem, InvalidDataError, readDataPath } from './invalid-data-error';

export interface RecordFormat<Entry> {
  schema: v.GenericSchema<unknown, Entry>;
  /** Returns the value that no two records may share. */
  getKey: (record: Entry) => string;
  /** The field that a repeated key is reported on. */
  keyField: string;
}

// The decoder drops a byte order mark. JSON5 accepts a trailing comma, and its errors give the line.
function readJson(filePath: string): unknown {
  return JSON5.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
}

function convertIssue(filePath: string, issue: v.BaseIssue<unknown>): DataProblem {
  const [recordIndex, ...keys] = issue.path?.map(({ key }) => key) ?? [];
  return {
    filePath,
    recordNumber: typeof recordIndex === 'number' ? recordIndex + 1 : undefined,
    field: keys.filter((key) => typeof key === 'string').join('.') || undefined,
    reason: issue.message,
  };
}

function findDuplicates(filePath: string, keys: string[], field: string): DataProblem[] {
  return keys.flatMap((key, index) => {
    const firstIndex = keys.indexOf(key);
    const reason = `"${key}" is already in record ${firstIndex + 1}`;
    return firstIndex === index ? [] : { filePath, recordNumber: index + 1, field, reason };
  });
}

/** Reads a JSON array. Throws an `InvalidDataError` with every problem of the file. */
export function readRecords<Entry>(
  filePath: string,
  { schema, getKey, keyField }: RecordFormat<Entry>,
): Entry[] {
  const result = v.safeParse(v.array(schema), readDataPath(filePath, readJson), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    throw new InvalidDataError(result.issues.map((issue) => convertIssue(filePath, issue)));
  }
  const duplicates = findDuplicates(filePath, result.output.map(getKey), keyField);
  if (duplicates.length > 0) {
    throw new InvalidDataError(duplicates);
  }
  return result.output;
}
