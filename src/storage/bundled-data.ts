import type { CityTable } from '../domain/cities';
import type { QuranMetadata, QuranText } from '../domain/quran';

// Metro evaluates a module at its first `require`, so none of these files is read at start-up.

export function loadCityTable(): CityTable {
  return require('../../assets/data/cities.json') as CityTable;
}

export function loadQuranMetadata(): QuranMetadata {
  return require('../../assets/data/quran-metadata.json') as QuranMetadata;
}

export function loadQuranText(): QuranText {
  return require('../../assets/data/quran-text.json') as QuranText;
}

export function loadQuranSearchIndex(): string {
  return require('../../assets/data/quran-search-index.json') as string;
}
