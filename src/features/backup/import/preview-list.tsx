import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupItem, ScreenList, Section, SPACING } from '../../../ui';
import { SummaryCard } from '../files/summary-card';
import { EntryRow } from './entry-row';
import {
  listPreviewItems,
  type PreviewItem,
  type PreviewSections,
  type SectionName,
} from './preview-sections';

const SECTION_TITLES: Record<SectionName, MessageDescriptor> = {
  skipped: msg`Won’t be added`,
  changed: msg`Will be added with changes`,
  exact: msg`Will be added`,
  duplicate: msg`Already in your calendar`,
};

interface PreviewListProps {
  sections: PreviewSections;
  fileName: string;
}

export function PreviewList({ sections, fileName }: PreviewListProps): ReactNode {
  const { t } = useLingui();
  const items = useMemo(() => listPreviewItems(sections), [sections]);

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    return item.kind === 'heading' ? (
      <View style={styles.heading}>
        <Section title={t(SECTION_TITLES[item.section])} />
      </View>
    ) : (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} />
      </GroupItem>
    );
  }

  const summary = (
    <SummaryCard
      title={fileName}
      message={t`Times are on this phone’s clock. Places and links go in the notes; guests and attachments are left out.`}
      counts={[
        { label: t`To add`, count: sections.exact.length + sections.changed.length },
        { label: t`Already here`, count: sections.duplicate.length },
        { label: t`Left out`, count: sections.skipped.length },
      ]}
    />
  );
  return (
    <ScreenList
      data={items}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={summary}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xl },
});
