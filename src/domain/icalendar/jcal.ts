// jCal (RFC 7265) is the array form that ical.js parses to and writes from.

export type JcalProperty = [
  name: string,
  parameters: Partial<Record<string, string>>,
  valueType: string,
  ...values: unknown[],
];

export type JcalComponent = [name: string, properties: JcalProperty[], children: JcalComponent[]];

export function findProperty(component: JcalComponent, name: string): JcalProperty | undefined {
  return component[1].find((property) => property[0] === name);
}

export function listProperties(component: JcalComponent, name: string): JcalProperty[] {
  return component[1].filter((property) => property[0] === name);
}

/** Returns the value of a text property, or an empty string if the component lacks it. */
export function getText(component: JcalComponent, name: string): string {
  const value = findProperty(component, name)?.[3];
  return typeof value === 'string' ? value : '';
}

/** Indexed by `Weekday`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
