import territories from './territories.json';

/** A country or a region. `npm run generate:territories` writes the table. */
export interface Territory {
  /** An ISO 3166-1 alpha-2 code, or a region's code such as `MENA`. */
  code: string;
  name: { ar: string; en: string };
  countryCodes: string[];
}

export function findTerritory(code: string): Territory | undefined {
  return territories.find((territory) => territory.code === code);
}
