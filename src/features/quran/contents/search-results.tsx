import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { memo, type ReactNode, useMemo } from 'react';

import { type QuranMatch, searchQuran } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { loadQuranMetadata, loadQuranSearchIndex } from '../../../storage';
import { GroupItem, ScreenList, ScreenScrollView, Section, StatusView } from '../../../ui';
import { QuranFontLoader } from '../typesetting/quran-font';
import { AyahResultRow } from './ayah-result-row';
import { PageRow, SurahRow } from './division-rows';

const EXAMPLE_REFERENCE = '2:255';

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useLingui();
  const { formatDigits, formatNumber } = useFormatter();
  const matches = useMemo(
    () => searchQuran(loadQuranMetadata(), loadQuranSearchIndex(), query),
    [query],
  );
  const matchCount = matches.length;
  const countText = formatNumber(matchCount);
  const example = formatDigits(EXAMPLE_REFERENCE);
  if (matchCount === 0) {
    return (
      <ScreenScrollView>
        <StatusView
          icon={MagnifyingGlassIcon}
          title={t`No surah or ayah found`}
          message={t`Type a surah’s name, a reference such as ${example}, or words of an ayah in Arabic.`}
        />
      </ScreenScrollView>
    );
  }
  const title = t`${plural(matchCount, { one: `${countText} result`, other: `${countText} results` })}`;
  return (
    <QuranFontLoader>
      {/* The key returns the list to its top for a new query. */}
      <ScreenList
        key={query}
        data={matches}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={<Section title={title} />}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === matchCount - 1}>
            <MatchRow match={item} />
          </GroupItem>
        )}
      />
    </QuranFontLoader>
  );
});

function MatchRow({ match }: { match: QuranMatch }): ReactNode {
  switch (match.kind) {
    case 'surah':
      return <SurahRow surah={match.surah} />;
    case 'page':
      return <PageRow pageNumber={match.pageNumber} />;
    case 'ayah':
      return <AyahResultRow ayahId={match.ayahId} />;
    case 'text':
      return <AyahResultRow ayahId={match.ayahId} match={match} />;
  }
}
