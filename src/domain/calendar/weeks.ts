import { createRange, getElement, getModulo } from '../math';
import { DAYS_PER_WEEK, getWeekday, type IsoDate, type Weekday, WEEKDAYS } from '../time';

/** Saturday, Sunday and Monday. */
export const FIRST_WEEKDAYS = [6, 0, 1] as const;

export type FirstWeekday = (typeof FIRST_WEEKDAYS)[number];

// From Unicode CLDR's week data. Every other country starts on Monday.
const SATURDAY_COUNTRY_CODES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const SUNDAY_COUNTRY_CODES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
  'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW US VE VI WS YE ZA ZW';

export function getCountryFirstWeekday(countryCode: string): FirstWeekday {
  if (SATURDAY_COUNTRY_CODES.split(' ').includes(countryCode)) {
    return 6;
  }
  return SUNDAY_COUNTRY_CODES.split(' ').includes(countryCode) ? 0 : 1;
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}

/** Splits consecutive `dates` into rows of 7. Null pads the first and the last row. */
export function splitIntoWeeks(dates: IsoDate[], firstWeekday: Weekday): (IsoDate | null)[][] {
  const paddingCount = getModulo(getWeekday(getElement(dates, 0)) - firstWeekday, DAYS_PER_WEEK);
  return createRange(Math.ceil((paddingCount + dates.length) / DAYS_PER_WEEK)).map((rowIndex) =>
    WEEKDAYS.map(
      (columnIndex) => dates[rowIndex * DAYS_PER_WEEK + columnIndex - paddingCount] ?? null,
    ),
  );
}
