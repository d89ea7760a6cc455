import { useLingui } from '@lingui/react/macro';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type AyahId,
  getPageFirstAyahId,
  getPageLastAyahId,
  locateAyah,
} from '../../../domain/quran';
import { loadQuranMetadata } from '../../../storage';
import { Banner, Button, ProgressBar, Row, RowGroup, Section, SPACING, Text } from '../../../ui';
import { openPage } from '../open-reader';
import { useQuranLabels } from '../use-quran-labels';
import type { CurrentKhatma } from './use-khatma';

interface PortionCardProps {
  khatma: CurrentKhatma;
  onChooseDate: () => void;
}

/** What to do today in a khatma that is not complete. */
export function PortionCard({ khatma, onChooseDate }: PortionCardProps): ReactNode {
  const { t } = useLingui();
  const { status, nextPageNumber } = khatma.progress;
  const readButton = (
    <Button
      label={t`Continue the khatma`}
      variant={status === 'overdue' ? 'secondary' : 'primary'}
      onPress={() => openPage(nextPageNumber)}
    />
  );
  return (
    <Section title={t`Today’s portion`}>
      {status === 'active' && <OpenPortion khatma={khatma}>{readButton}</OpenPortion>}
      {status === 'portionDone' && (
        <>
          <Banner
            icon={CheckCircleIcon}
            tone="primary"
            message={t`Today’s portion is done. Any more that you read shortens the coming days.`}
          />
          {readButton}
        </>
      )}
      {status === 'overdue' && (
        <>
          <Banner
            icon={CalendarXIcon}
            message={t`The finish date has passed. Choose a new one, and keep all your progress.`}
          />
          <Button label={t`Choose a new date`} onPress={onChooseDate} />
          {readButton}
        </>
      )}
    </Section>
  );
}

function OpenPortion({
  khatma,
  children,
}: {
  khatma: CurrentKhatma;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const { describePortion } = useQuranLabels();
  const { firstPageNumber, pageCount, readPageCount } = khatma.progress.portion;
  const lastPageNumber = firstPageNumber + pageCount - 1;
  const metadata = loadQuranMetadata();
  return (
    <RowGroup>
      <LimitRow label={t`From`} ayahId={getPageFirstAyahId(metadata, firstPageNumber)} />
      <LimitRow label={t`To`} ayahId={getPageLastAyahId(metadata, lastPageNumber)} />
      <View style={styles.actions}>
        <Text variant="label">{describePortion(khatma.progress)}</Text>
        <ProgressBar fraction={readPageCount / pageCount} label={t`Today’s portion`} />
        <View style={styles.buttons}>
          {children}
          <Button
            label={t`Mark the portion as read`}
            variant="secondary"
            onPress={() => khatma.savePosition(lastPageNumber)}
          />
        </View>
      </View>
    </RowGroup>
  );
}

function LimitRow({ label, ayahId }: { label: string; ayahId: AyahId }): ReactNode {
  const { formatPage, formatReference } = useQuranLabels();
  const { pageNumber } = locateAyah(loadQuranMetadata(), ayahId);
  return (
    <Row title={label} subtitle={formatPage(pageNumber)}>
      <Text font="medium" style={styles.reference}>
        {formatReference(ayahId)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, padding: SPACING.lg },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
  reference: { flexShrink: 1 },
});
