import * as v from 'valibot';

/** For a nested object whose fields all have fallbacks: if it is missing or no object, they all apply. */
export function createGroupSchema<Group>(
  schema: v.GenericSchema<unknown, Group>,
): v.GenericSchema<unknown, Group> {
  return v.fallback(schema, () => v.parse(schema, {}));
}
