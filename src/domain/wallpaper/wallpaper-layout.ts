import { clampNumber } from '../math';
import { type Frame, SAFE_ZONES, type Size } from './geometry';
import type { LayoutItem, TextMeasurer } from './layout-items';
import {
  countFittingRows,
  getAgendaHeight,
  HEADING_HEIGHT,
  layOutAgenda,
  layOutHeading,
  layOutPrayerTable,
  PRAYER_TABLE_HEIGHT,
} from './section-layouts';
import type { WallpaperContent } from './wallpaper-content';

const CONTENT_WIDTH = 342;
// Keeps anti-aliased borders and tall Arabic marks out of the safe zones.
const SAFE_ZONE_MARGIN = 6;
const SECTION_GAP = 10;
const MAX_ROW_COUNT = 9;
// The content leaves the artwork at the bottom of a background visible, unless the screen is too
// short for every section.
const ARTWORK_HEIGHT = 200;
const MIN_CONTENT_HEIGHT = 350;
// Content that does not fill its area stays nearer to the clock than to the artwork.
const TOP_SPACE_FRACTION = 0.3;

interface Section {
  height: number;
  layOutItems: (frame: Frame) => LayoutItem[];
}

function getContentArea({ width, height }: Size): Frame {
  const y = SAFE_ZONES.top * height + SAFE_ZONE_MARGIN;
  const maxHeight = (1 - SAFE_ZONES.bottom) * height - SAFE_ZONE_MARGIN - y;
  return {
    x: (width - CONTENT_WIDTH) / 2,
    y,
    width: CONTENT_WIDTH,
    height: clampNumber(height - ARTWORK_HEIGHT - y, MIN_CONTENT_HEIGHT, maxHeight),
  };
}

/** Returns how many agenda rows fit below the other sections. */
export function getRowCapacity(
  { heading, prayerTable }: Pick<WallpaperContent, 'heading' | 'prayerTable'>,
  sceneSize: Size,
): number {
  const usedHeight =
    (heading ? HEADING_HEIGHT + SECTION_GAP : 0) +
    (prayerTable ? PRAYER_TABLE_HEIGHT + SECTION_GAP : 0);
  return Math.min(countFittingRows(getContentArea(sceneSize).height - usedHeight), MAX_ROW_COUNT);
}

function listSections(
  { heading, prayerTable, agenda }: WallpaperContent,
  measureText: TextMeasurer,
): Section[] {
  const sections: (Section | null)[] = [
    heading && {
      height: HEADING_HEIGHT,
      layOutItems: (frame) => layOutHeading(heading, frame, measureText),
    },
    prayerTable && {
      height: PRAYER_TABLE_HEIGHT,
      layOutItems: (frame) => layOutPrayerTable(prayerTable, frame),
    },
    agenda && {
      height: getAgendaHeight(agenda),
      layOutItems: (frame) => layOutAgenda(agenda, frame, measureText),
    },
  ];
  return sections.filter((section) => section !== null);
}

function mirrorItem(item: LayoutItem, sceneWidth: number): LayoutItem {
  return { ...item, frame: { ...item.frame, x: sceneWidth - item.frame.x - item.frame.width } };
}

/** Returns what to draw over the background, in drawing order and in scene units. */
export function layOutWallpaper(
  content: WallpaperContent,
  sceneSize: Size,
  measureText: TextMeasurer,
): LayoutItem[] {
  const area = getContentArea(sceneSize);
  const sections = listSections(content, measureText);
  const totalHeight = sections.reduce(
    (sum, { height }) => sum + SECTION_GAP + height,
    -SECTION_GAP,
  );
  const items: LayoutItem[] = [];
  let y = area.y + TOP_SPACE_FRACTION * (area.height - totalHeight);
  for (const { height, layOutItems } of sections) {
    items.push(...layOutItems({ ...area, y, height }));
    y += height + SECTION_GAP;
  }
  return content.direction === 'rtl'
    ? items.map((item) => mirrorItem(item, sceneSize.width))
    : items;
}
