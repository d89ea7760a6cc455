import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import {
  convertToInstant,
  isKnownTimeZone,
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../time';
import { SkippedEventError } from '../errors';
import { callParser, parseComponent } from './call-parser';
import { readTextLine } from './text-line';

/** The zone of a time in the file. */
export interface SourceZone {
  /** Null for a zone that only the file's VTIMEZONE defines. */
  ianaName: string | null;
  convertToInstant: (epochDay: number, minuteOfDay: number) => Date;
}

export type ZoneResolver = (tzid: string) => SourceZone;

// CLDR lists the principal zone of each Windows name under this territory.
const WORLD_TERRITORY = '001';

export function createIanaZone(ianaName: string): SourceZone {
  return {
    ianaName,
    convertToInstant: (epochDay, minuteOfDay) => convertToInstant(epochDay, minuteOfDay, ianaName),
  };
}

function findIanaName(tzid: string): string | undefined {
  const windowsZone = WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) => windowsName === tzid && territory === WORLD_TERRITORY,
  );
  // Older Thunderbird versions write "/mozilla.org/20070129_1/Europe/Berlin".
  const unprefixedName = tzid.split('/').slice(-2).join('/');
  return [tzid, ...(windowsZone?.iana ?? []), unprefixedName].find(isKnownTimeZone);
}

function createDefinedZone(definitionText: string): SourceZone {
  const timeZone = new ICAL.Timezone(new ICAL.Component(parseComponent(definitionText)));
  return {
    ianaName: null,
    convertToInstant: (epochDay, minuteOfDay) => {
      const localMs = epochDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
      const localTime = ICAL.Time.fromJSDate(new Date(localMs), true);
      return new Date(localMs - callParser(() => timeZone.utcOffset(localTime)) * MS_PER_SECOND);
    },
  };
}

/** The bundled zone data takes precedence, since a VTIMEZONE often holds only the current rule. */
export function createZoneResolver(definitionTexts: string[]): ZoneResolver {
  const definitions = new Map(
    definitionTexts
      // ical.js reads a definition without offsets as UTC.
      .filter((text) => /\nTZOFFSETTO/i.test(text))
      .map((text) => [readTextLine(text, 'TZID'), text]),
  );
  const zones = new Map<string, SourceZone>();

  function createZone(tzid: string): SourceZone {
    const ianaName = findIanaName(tzid);
    if (ianaName !== undefined) {
      return createIanaZone(ianaName);
    }
    const definitionText = definitions.get(tzid);
    if (definitionText === undefined) {
      throw new SkippedEventError('unknownTimeZone', `TZID "${tzid}" has no definition`);
    }
    return createDefinedZone(definitionText);
  }

  return (tzid) => {
    const zone = zones.get(tzid) ?? createZone(tzid.trim());
    zones.set(tzid, zone);
    return zone;
  };
}
