import { writeFileSync } from 'node:fs';

import cldr from 'cldr-core/supplemental/territoryContainment.json';

import type { Territory } from '../../contract/territories';
import type { Language, LocalizedName } from '../../src/domain/text';

const OUTPUT_PATH = 'contract/territories.json';

const CONTAINMENT: Partial<Record<string, { _contains: string[] }>> =
  cldr.supplemental.territoryContainment;

// The UN M49 code of each region that staff can name.
const M49_CODES = {
  WORLD: '001',
  AFRICA: '002',
  AMERICAS: '019',
  ASIA: '142',
  EUROPE: '150',
  OCEANIA: '009',
  SOUTHEAST_ASIA: '035',
};

// M49 has no such region. These are the members of the Arab League, and Western Sahara.
const MIDDLE_EAST_AND_NORTH_AFRICA: Territory = {
  code: 'MENA',
  name: { ar: 'الشرق الأوسط وشمال أفريقيا', en: 'Middle East and North Africa' },
  countryCodes: 'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' '),
};

// The short style gives "Palestine" and "Hong Kong", but abbreviates other countries.
const SHORT_NAME_CODES = ['PS', 'HK', 'MO'];

function listCountryCodes(cldrCode: string): string[] {
  return CONTAINMENT[cldrCode]?._contains.flatMap(listCountryCodes).sort() ?? [cldrCode];
}

function getNames(cldrCode: string): LocalizedName {
  const style = SHORT_NAME_CODES.includes(cldrCode) ? 'short' : 'long';
  const getName = (language: Language): string =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(cldrCode) ?? cldrCode;
  // CLDR writes "world" in lower case.
  return { ar: getName('ar'), en: getName('en').replace(/^./, (letter) => letter.toUpperCase()) };
}

function createTerritory(code: string, cldrCode: string): Territory {
  return { code, name: getNames(cldrCode), countryCodes: listCountryCodes(cldrCode) };
}

const territories = [
  MIDDLE_EAST_AND_NORTH_AFRICA,
  ...Object.entries(M49_CODES).map(([code, m49Code]) => createTerritory(code, m49Code)),
  ...listCountryCodes(M49_CODES.WORLD).map((code) => createTerritory(code, code)),
];
const lines = territories.map((territory) => JSON.stringify(territory));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${territories.length} territories to ${OUTPUT_PATH}`);
