import * as v from 'valibot';

import { type OrganizerRecord, RECORD_SCHEMA_ENTRIES } from '../records';
import { isIsoDate, type IsoDate } from '../time';

export interface Task extends OrganizerRecord {
  dueDate: IsoDate | null;
  isDone: boolean;
}

export const taskSchema: v.GenericSchema<unknown, Task> = v.object({
  ...RECORD_SCHEMA_ENTRIES,
  dueDate: v.nullable(v.pipe(v.string(), v.check(isIsoDate, 'dueDate must be an existing day'))),
  isDone: v.boolean(),
});
