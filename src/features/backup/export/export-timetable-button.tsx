import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { getOtherCalendar } from '../../../domain/calendar';
import { exportTimetable } from '../../../domain/icalendar';
import { getElement } from '../../../domain/math';
import { calculatePrayerDay, type PrayerDay, type PrayerTimeName } from '../../../domain/prayer';
import type { IsoDate } from '../../../domain/time';
import { getPrayerName, METHOD_NAMES, useFormatter } from '../../../i18n';
import { type TextFile, useServices } from '../../../services';
import { useSavedLocation, useSetting } from '../../../storage';
import { IconButton, Row, RowGroup, useSheetState } from '../../../ui';
import { ExportSheet } from './export-sheet';

/** `dates` are consecutive, and there is at least one. */
export function ExportTimetableButton({ dates }: { dates: IsoDate[] }): ReactNode {
  const { t } = useLingui();
  const { formatDateRange, language } = useFormatter();
  const { clock } = useServices();
  const location = useSavedLocation();
  const settings = useSetting('prayer');
  const calendar = useSetting('primaryCalendar');
  const [sheet, openSheet] = useSheetState();
  const range = [getElement(dates, 0), getElement(dates, dates.length - 1)] as const;
  const title = t`Export prayer times`;

  function getTitle(name: PrayerTimeName, day: PrayerDay): string {
    const prayerName = t(getPrayerName(name, day.date));
    return name in day.estimates ? t`${prayerName} (estimated)` : prayerName;
  }

  function createFile(): TextFile {
    const days = dates.map((date) => calculatePrayerDay(date, location, settings));
    return {
      name: `prayer-times-${range[0]}.ics`,
      text: exportTimetable(days, { location, language, getTitle, now: clock.getNow() }),
    };
  }

  return (
    <>
      <IconButton icon={ExportIcon} label={title} onPress={openSheet} testID="export-timetable" />
      <ExportSheet
        {...sheet}

        title={title}
        createFile={createFile}
      >
        <RowGroup>
          <Row
            icon={CalendarDotsIcon}
            title={formatDateRange(...range, calendar, { includesYear: true })}
            subtitle={formatDateRange(...range, getOtherCalendar(calendar), { includesYear: true })}
          />
          <Row
            icon={MapPinIcon}
            title={location.name[language]}
            subtitle={t(METHOD_NAMES[settings.methodId])}
          />
        </RowGroup>
      </ExportSheet>
    </>
  );
}
