import { useLingui } from '@lingui/react/macro';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AyahId, locateAyah } from '../../../domain/quran';
import { loadQuranMetadata, useQuranState } from '../../../storage';
import { GroupItem, ScreenList, SegmentedControl, SPACING, StatusView } from '../../../ui';
import { QuranHeroCard } from '../hero-card';
import { BookmarkRow } from './bookmark-row';
import { JuzRow, SurahRow } from './division-rows';

type Tab = 'surahs' | 'juz' | 'bookmarks';

/** Returns the ayah at which each row of `tab` opens the reader. */
function useTabAyahIds(tab: Tab): AyahId[] {
  const bookmarks = useQuranState('bookmarks');
  const { surahs, juzFirstAyahIds } = loadQuranMetadata();
  switch (tab) {
    case 'surahs':
      return surahs.map(({ firstAyahId }) => firstAyahId);
    case 'juz':
      return juzFirstAyahIds;
    case 'bookmarks':
      return bookmarks.map(({ ayahId }) => ayahId).sort((first, second) => first - second);
  }
}

export const ContentsList = memo(function ContentsList(): ReactNode {
  const { t } = useLingui();
  const [selectedTab, setSelectedTab] = useState<Tab>('surahs');
  const tab = useDeferredValue(selectedTab);
  const ayahIds = useTabAyahIds(tab);
  return (
    <ScreenList
      data={ayahIds}
      getItemType={() => tab}
      keyExtractor={(ayahId) => `${tab}-${ayahId}`}
      ListHeaderComponent={
        <View style={styles.header}>
          <QuranHeroCard hasIndexLink={false} />
          <SegmentedControl
            label={t`Quran index`}
            options={[
              { value: 'surahs', title: t`Surahs` },
              { value: 'juz', title: t`Juz` },
              { value: 'bookmarks', title: t`Bookmarks` },
            ]}
            selectedValue={selectedTab}
            onSelect={setSelectedTab}
          />
        </View>
      }
      ListEmptyComponent={
        <StatusView
          icon={BookmarkSimpleIcon}
          title={t`No bookmarks yet`}
          message={t`Touch and hold an ayah while you read to bookmark it.`}
        />
      }
      renderItem={({ item: ayahId, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === ayahIds.length - 1}>
          {tab === 'surahs' && <SurahRow surah={locateAyah(loadQuranMetadata(), ayahId).surah} />}
          {tab === 'juz' && <JuzRow firstAyahId={ayahId} />}
          {tab === 'bookmarks' && <BookmarkRow ayahId={ayahId} />}
        </GroupItem>
      )}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
