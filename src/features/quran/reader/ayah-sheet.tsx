import { useLingui } from '@lingui/react/macro';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { type AyahId, getAyahText } from '../../../domain/quran';
import { useServices } from '../../../services';
import { loadQuranText } from '../../../storage';
import { Row, RowGroup, Sheet, Touchable, useShowToast } from '../../../ui';
import { useQuranLabels } from '../use-quran-labels';
import { useBookmark } from './use-bookmark';

interface AyahSheetProps {
  ayahId: AyahId;
  isOpen: boolean;
  onClose: () => void;
  onMarkLastRead: (ayahId: AyahId) => void;
}

export function AyahSheet({ ayahId, isOpen, onClose, onMarkLastRead }: AyahSheetProps): ReactNode {
  const { t } = useLingui();
  const { logger } = useServices();
  const showToast = useShowToast();
  const { isBookmarked, toggleBookmark } = useBookmark(ayahId);
  const reference = useQuranLabels().formatReference(ayahId);

  function changeBookmark(): void {
    toggleBookmark();
    onClose();
  }

  function markLastRead(): void {
    onMarkLastRead(ayahId);
    onClose();
    showToast({ icon: PushPinIcon, tone: 'primary', message: t`Last read: ${reference}` });
  }

  // The sheet closes afterward, because iOS presents the share dialog on top of it.
  async function shareAyah(): Promise<void> {
    try {
      await Share.share({ message: `${getAyahText(loadQuranText(), ayahId)}\n\n${reference}` });
    } catch (error) {
      logger.logError(`Sharing ayahId ${ayahId} failed`, error);
      showToast({
        icon: ShareNetworkIcon,
        tone: 'danger',
        message: t`The ayah couldn’t be shared.`,
      });
    }
    onClose();
  }

  return (
    <Sheet title={reference} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <Touchable onPress={changeBookmark} testID="bookmark-ayah">
          <Row
            icon={BookmarkSimpleIcon}
            title={isBookmarked ? t`Remove bookmark` : t`Add bookmark`}
          />
        </Touchable>
        <Touchable onPress={markLastRead}>
          <Row icon={PushPinIcon} title={t`Mark as last read`} />
        </Touchable>
        <Touchable onPress={() => void shareAyah()}>
          <Row icon={ShareNetworkIcon} title={t`Share the ayah`} />
        </Touchable>
      </RowGroup>
    </Sheet>
  );
}
