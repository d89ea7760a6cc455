import { useLingui } from '@lingui/react/macro';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { type ReactNode, useDeferredValue, useState } from 'react';

import {
  ContentColumn,
  IconButton,
  KeyboardArea,
  Screen,
  ScreenHeader,
  SearchField,
  useSheetState,
} from '../../../ui';
import { openPage } from '../open-reader';
import { PageNumberSheet } from '../page-number-sheet';
import { ContentsList } from './contents-list';
import { SearchResults } from './search-results';

export function ContentsScreen(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [pageSheet, openPageSheet] = useSheetState();
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen>
      <ScreenHeader title={t`The Holy Quran`}>
        <IconButton
          icon={HashIcon}
          label={t`Go to a page`}
          onPress={openPageSheet}
          testID="go-to-page"
        />
      </ScreenHeader>
      <ContentColumn>
        <SearchField label={t`Search surahs and ayat`} query={query} onChange={setQuery} />
      </ContentColumn>
      <KeyboardArea>
        {deferredQuery === '' ? <ContentsList /> : <SearchResults query={deferredQuery} />}
      </KeyboardArea>
      <PageNumberSheet
        title={t`Go to a page`}
        submitLabel={t`Open the page`}
        {...pageSheet}
        onSubmit={openPage}
      />
    </Screen>
  );
}
