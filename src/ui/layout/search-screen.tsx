import { type ReactNode, useDeferredValue, useState } from 'react';

import { SearchField } from '../controls/search-field';
import { ContentColumn, KeyboardArea, Screen } from './screen';
import { ScreenHeader } from './screen-header';

interface SearchScreenProps {
  title: string;
  fieldLabel: string;
  /** Receives the trimmed query after the field has shown it, so that typing never waits. */
  children: (query: string) => ReactNode;
}

export function SearchScreen({
  title,
  fieldLabel,
  children: renderResults,
}: SearchScreenProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ContentColumn>
        <SearchField label={fieldLabel} query={query} onChange={setQuery} autoFocus />
      </ContentColumn>
      <KeyboardArea>{renderResults(deferredQuery)}</KeyboardArea>
    </Screen>
  );
}
