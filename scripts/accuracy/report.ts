import { convertToHijri, RAMADAN } from '../../src/domain/hijri';
import {
  calculatePrayerDay,
  getDefaultPrayerSettings,
  PRAYER_TIME_NAMES,
  type PrayerTimeName,
} from '../../src/domain/prayer';
import { getLocalMinuteOfDay, type IsoDate } from '../../src/domain/time';
import { calculateAdhanTimes, createAdhanParameters } from '../../test/oracles/adhan';
import { readTimetables, type Timetable } from './timetable';

type Calculator = (date: IsoDate, timetable: Timetable) => Record<PrayerTimeName, Date>;

const calculateWithApp: Calculator = (date, timetable) =>
  calculatePrayerDay(date, timetable, {
    ...getDefaultPrayerSettings(timetable.countryCode),
    methodId: timetable.authority,
    asrFactor: timetable.asrFactor,
  });

const calculateWithAdhan: Calculator = (date, timetable) => {
  const parameters = createAdhanParameters(timetable.authority, timetable.asrFactor);
  // The documentation of `adhan` tells callers to add these 30 minutes.
  if (timetable.authority === 'ummAlQura' && convertToHijri(date, 0).month === RAMADAN) {
    parameters.adjustments.isha = 30;
  }
  return calculateAdhanTimes(date, timetable, parameters);
};

/** Returns calculated minus published minutes, for each published time. */
function listErrorsMinutes(timetable: Timetable, calculateTimes: Calculator): number[] {
  return timetable.days.flatMap((publishedDay) => {
    const times = calculateTimes(publishedDay.date, timetable);
    return PRAYER_TIME_NAMES.flatMap((name) => {
      const publishedMinute = publishedDay[name];
      return publishedMinute === null
        ? []
        : getLocalMinuteOfDay(times[name], timetable.timeZone) - publishedMinute;
    });
  });
}

function formatShare(errors: number[], isCounted: (errorMinutes: number) => boolean): string {
  return `${((100 * errors.filter(isCounted).length) / errors.length).toFixed(1)}%`;
}

function formatShares(errors: number[]): string[] {
  return [
    formatShare(errors, (errorMinutes) => errorMinutes === 0),
    formatShare(errors, (errorMinutes) => Math.abs(errorMinutes) <= 1),
    formatShare(errors, (errorMinutes) => errorMinutes < 0),
  ];
}

function printRow(label: string, cells: string[]): void {
  console.log(label.padEnd(13) + cells.map((cell) => cell.padStart(13)).join(''));
}

function printReport(timetables: Timetable[]): void {
  const columns = ['exact', '±1 min', 'early'];
  printRow('authority', ['times', ...columns, ...columns.map((column) => `adhan ${column}`)]);
  for (const authority of new Set(timetables.map((timetable) => timetable.authority))) {
    const group = timetables.filter((timetable) => timetable.authority === authority);
    const appErrors = group.flatMap((timetable) => listErrorsMinutes(timetable, calculateWithApp));
    const adhanErrors = group.flatMap((timetable) =>
      listErrorsMinutes(timetable, calculateWithAdhan),
    );
    printRow(authority, [
      String(appErrors.length),
      ...formatShares(appErrors),
      ...formatShares(adhanErrors),
    ]);
  }
}

const directory = process.argv[2];
if (directory === undefined) {
  console.error('Usage: npm run accuracy -- DIRECTORY');
  process.exit(2);
}
printReport(readTimetables(directory));
