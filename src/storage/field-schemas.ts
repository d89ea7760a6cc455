import * as v from 'valibot';

export function createNumberSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(minimum, maximum), v.integer());
}

/** For a nested object whose fields all have fallbacks: if it is missing or no object, they all apply. */
export function createGroupSchema<Group>(
  schema: v.GenericSchema<unknown, Group>,
): v.GenericSchema<unknown, Group> {
  return v.fallback(schema, () => v.parse(schema, {}));
}
