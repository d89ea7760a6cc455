import { useLingui } from '@lingui/react/macro';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AyahId, locateAyah } from '../../../domain/quran';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../services';
import { loadQuranMetadata, useStores } from '../../../storage';
import { IconButton, Row, SPACING, Touchable, useShowToast } from '../../../ui';
import { openHighlightedAyah } from '../open-reader';
import { useQuranLabels } from '../use-quran-labels';

export function BookmarkRow({ ayahId }: { ayahId: AyahId }): ReactNode {
  const { t } = useLingui();
  const { joinDetails } = useFormatter();
  const { formatJuz, formatPage, formatReference } = useQuranLabels();
  const { clock } = useServices();
  const { quran } = useStores();
  const showToast = useShowToast();
  const { pageNumber, juzNumber } = locateAyah(loadQuranMetadata(), ayahId);
  const reference = formatReference(ayahId);

  function removeBookmark(): void {
    if (quran.removeBookmark(ayahId)) {
      showToast({
        icon: TrashIcon,
        message: t`Bookmark removed`,
        actions: [{ label: t`Undo`, onPress: () => quran.addBookmark(ayahId, clock.getNow()) }],
      });
    }
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={() => openHighlightedAyah(ayahId)} style={styles.link}>
        <Row
          icon={BookmarkSimpleIcon}
          iconColor="accent"
          title={reference}
          subtitle={joinDetails([formatPage(pageNumber), formatJuz(juzNumber)])}
        />
      </Touchable>
      <IconButton
        icon={TrashIcon}
        label={t`Remove the bookmark at ${reference}`}
        isTransparent
        onPress={removeBookmark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
  link: { flex: 1 },
});
