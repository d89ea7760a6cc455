import * as v from 'valibot';

export function createNumberSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(minimum, maximum), v.integer());
}
