import type { Broadcaster } from '../../../contract/feed';
import { findTerritory } from '../../../contract/territories';
import type { Language } from '../text';

export function coversCountry({ territories }: Broadcaster, countryCode: string): boolean {
  return territories.some((code) => findTerritory(code)?.countryCodes.includes(countryCode));
}

/** Returns `code` itself if this version of the app does not know it. */
export function getTerritoryName(code: string, language: Language): string {
  return findTerritory(code)?.name[language] ?? code;
}
