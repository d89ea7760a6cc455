import type { QuranMetadata } from './metadata';
import { type MetadataMatch, searchMetadata } from './search-metadata';
import { searchText, type TextMatch } from './search-text';

export type QuranMatch = MetadataMatch | TextMatch;

/** Returns the matches in the metadata, then those in the text unless `query` is a reference. */
export function searchQuran(metadata: QuranMetadata, index: string, query: string): QuranMatch[] {
  const metadataMatches = searchMetadata(metadata, query);
  const isReference = metadataMatches.some(({ kind }) => kind === 'ayah');
  return isReference ? metadataMatches : [...metadataMatches, ...searchText(index, query)];
}
