import ICAL from 'ical.js';

import type { JcalProperty } from '../jcal';

const FOLD_PATTERN = /\r?\n[ \t]/g;

/** Returns the first `name` line's value without parsing the rest of a possibly malformed component. */
export function readTextLine(componentText: string, name: 'SUMMARY' | 'TZID'): string {
  const linePattern = new RegExp(`\\n${name}(?:;[^:\\n]*)?:(.*)`, 'i');
  const escapedValue = linePattern.exec(componentText.replace(FOLD_PATTERN, ''))?.[1] ?? '';
  const [, , , value] = ICAL.parse.property(`COMMENT:${escapedValue}`) as JcalProperty;
  return String(value).trim();
}
