import * as v from 'valibot';

import { isSupportedDate } from '../calendar';
import { type OrganizerRecord, RECORD_SCHEMA_ENTRIES } from '../records';
import type { IsoDate } from '../time';

export interface Task extends OrganizerRecord {
  dueDate: IsoDate | null;
  isDone: boolean;
}

export const taskSchema: v.GenericSchema<unknown, Task> = v.object({
  ...RECORD_SCHEMA_ENTRIES,
  dueDate: v.nullable(
    v.pipe(
      v.string(),
      v.check(isSupportedDate, 'dueDate must be a date that both calendars can show'),
    ),
  ),
  isDone: v.boolean(),
});
