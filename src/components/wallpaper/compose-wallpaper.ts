import { getOtherCalendar } from '../../domain/calendar';
import { calculateMoonAppearance } from '../../domain/moon';
import { calculatePrayerDay, PRAYER_TIME_NAMES, type PrayerDay } from '../../domain/prayer';
import { getLocalMinuteOfDay, type IsoDate } from '../../domain/time';
import {
  type Background,
  getRowCapacity,
  getSceneSize,
  type Heading,
  type PrayerTable,
  type Wallpaper,
} from '../../domain/wallpaper';
import { getPrayerName } from '../../i18n';
import { composeAgenda } from './compose-agenda';
import type { WallpaperInputs } from './wallpaper-inputs';

const ESTIMATE_MARK = '≈ ';

function composeHeading(date: IsoDate, { config, formatter }: WallpaperInputs): Heading {
  const { dominantCalendar } = config;
  return {
    title: formatter.formatDate(date, dominantCalendar, { includesYear: true }),
    subtitle: formatter.formatDate(date, getOtherCalendar(dominantCalendar), {
      includesWeekday: true,
      includesYear: true,
    }),
  };
}

function composePrayerTable(
  prayerDay: PrayerDay,
  { config, formatter, i18n, location }: WallpaperInputs,
): PrayerTable {
  const { date, estimates } = prayerDay;
  const locationName = location.name[formatter.language];
  // An image can stay on the lock screen after its day, so the times always have a date.
  const dateText = formatter.formatDate(date, config.dominantCalendar, { includesWeekday: true });
  return {
    caption: config.elements.includes('dates')
      ? locationName
      : formatter.joinDetails([locationName, dateText]),
    columns: PRAYER_TIME_NAMES.map((name) => ({
      name,
      label: (name in estimates ? ESTIMATE_MARK : '') + i18n.t(getPrayerName(name, date)),
      time: formatter.getTimeParts(getLocalMinuteOfDay(prayerDay[name], location.timeZone))
        .clockTime,
    })),
  };
}

function composeBackground({ isha }: PrayerDay, { config, location }: WallpaperInputs): Background {
  const id = config.backgroundId;
  return id === 'moon'
    ? { id, appearance: calculateMoonAppearance(isha, location.latitude) }
    : { id };
}

/** Returns the wallpaper of `date`. It does not depend on the current instant. */
export function composeWallpaper(date: IsoDate, inputs: WallpaperInputs): Wallpaper {
  const { config, formatter, location, pixelSize, prayerSettings } = inputs;
  const prayerDay = calculatePrayerDay(date, location, prayerSettings);
  const sections = {
    heading: config.elements.includes('dates') ? composeHeading(date, inputs) : null,
    prayerTable: config.elements.includes('prayers') ? composePrayerTable(prayerDay, inputs) : null,
  };
  return {
    pixelSize,
    background: composeBackground(prayerDay, inputs),
    content: {
      ...sections,
      direction: formatter.language === 'ar' ? 'rtl' : 'ltr',
      agenda: composeAgenda(date, getRowCapacity(sections, getSceneSize(pixelSize)), inputs),
    },
  };
}
