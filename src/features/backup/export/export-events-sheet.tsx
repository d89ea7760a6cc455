import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { type ReactNode, useMemo } from 'react';

import type { CalendarEvent } from '../../../domain/events';
import { type ExplicitReason, exportEvents, getExplicitReason } from '../../../domain/icalendar';
import { type TextFile, useServices } from '../../../services';
import { useExpansionContext } from '../../../storage';
import { type IconGlyph, ProgressBar, Row, RowGroup, type SheetProps } from '../../../ui';
import { useJobRunner } from '../files/use-job-runner';
import { ExportSheet } from './export-sheet';

interface ExplicitNote {
  reason: ExplicitReason;
  icon: IconGlyph;
  title: MessageDescriptor;
  detail: MessageDescriptor;
}

const TEN_YEAR_DETAIL = msg`Other calendars lack this rule, so each date is listed, up to ten years ahead.`;

const EXPLICIT_NOTES: ExplicitNote[] = [
  {
    reason: 'hijriRule',
    icon: MoonStarsIcon,
    title: msg`Repeats by the Hijri calendar`,
    detail: TEN_YEAR_DETAIL,
  },
  {
    reason: 'monthEnd',
    icon: CalendarDotsIcon,
    title: msg`Repeats on a day that some months lack`,
    detail: TEN_YEAR_DETAIL,
  },
  {
    reason: 'prayerTime',
    icon: SunHorizonIcon,
    title: msg`Follows a prayer time`,
    detail: msg`Other calendars lack this rule, so each date is listed, up to one year ahead.`,
  },
];

interface ExportEventsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  events: readonly CalendarEvent[];
  fileName: string;
}

function ExplicitNotes({ events }: { events: readonly CalendarEvent[] }): ReactNode {
  const { t } = useLingui();
  const reasons = useMemo(() => new Set(events.map(getExplicitReason)), [events]);
  const notes = EXPLICIT_NOTES.filter(({ reason }) => reasons.has(reason));
  return (
    notes.length > 0 && (
      <RowGroup>
        {notes.map(({ reason, icon, title, detail }) => (
          <Row key={reason} icon={icon} title={t(title)} subtitle={t(detail)} />
        ))}
      </RowGroup>
    )
  );
}

export function ExportEventsSheet({
  events,
  fileName,
  onClose,
  ...sheet
}: ExportEventsSheetProps): ReactNode {
  const { clock } = useServices();
  const context = useExpansionContext();
  const { progress, startJob, cancelJob } = useJobRunner();

  async function createFile(): Promise<TextFile | null> {
    const text = await startJob(exportEvents(events, context, clock.getNow()));
    return text === null ? null : { name: fileName, text };
  }

  function cancelAndClose(): void {
    cancelJob();
    onClose();
  }

  return (
    <ExportSheet {...sheet} onClose={cancelAndClose} createFile={createFile}>
      <ExplicitNotes events={events} />
      {progress !== null && progress > 0 && <ProgressBar fraction={progress} label={sheet.title} />}
    </ExportSheet>
  );
}
