import type { Frame } from './geometry';
import type {
  LayoutItem,
  TextItem,
  TextMeasurer,
  WallpaperIconName,
  WallpaperTextStyle,
} from './layout-items';
import type { Agenda, AgendaRow, Heading, PrayerTable } from './wallpaper-content';

const TEXT_STYLES = {
  title: { font: 'serif', fontSize: 38, color: 'accent' },
  subtitle: { font: 'regular', fontSize: 17, color: 'primary' },
  caption: { font: 'regular', fontSize: 12, color: 'secondary' },
  time: { font: 'semibold', fontSize: 16.5, color: 'primary' },
  rowTitle: { font: 'regular', fontSize: 15.5, color: 'primary' },
  rowDetail: { font: 'regular', fontSize: 13.5, color: 'secondary' },
} satisfies Record<string, WallpaperTextStyle>;

// Each line is its offset from the section's top, and its height.
const HEADING_LINES = { title: [0, 58], subtitle: [61, 24] } as const;
export const HEADING_HEIGHT = 90;

const PRAYER_LINES = {
  caption: [2, 24],
  divider: [27, 0.6],
  icon: [35, 21],
  label: [58, 18],
  time: [75, 24],
} as const;
export const PRAYER_TABLE_HEIGHT = 106;
const PRAYER_TABLE_PADDING = 6;

const ROW_HEIGHT = 29;
const AGENDA_PADDING = { horizontal: 16, vertical: 9 };
const ROW_ICON_SIZE = 16;
const ROW_GAP = 10;
const MAX_DETAIL_FRACTION = 0.52;
// Skia truncates a line whose frame is only exactly as wide as the text.
const WIDTH_TOLERANCE = 2;

function sliceFrame(frame: Frame, offset: number, height: number): Frame {
  return { ...frame, y: frame.y + offset, height };
}

function narrowFrame(frame: Frame, startInset: number, endInset = startInset): Frame {
  return { ...frame, x: frame.x + startInset, width: frame.width - startInset - endInset };
}

function createText(
  text: string,
  style: WallpaperTextStyle,
  frame: Frame,
  alignment: TextItem['alignment'] = 'center',
): TextItem {
  return { kind: 'text', frame, text, style, alignment };
}

/** Centers a square icon in `frame`. */
function createIcon(name: WallpaperIconName, frame: Frame): LayoutItem {
  const size = Math.min(frame.width, frame.height);
  const x = frame.x + (frame.width - size) / 2;
  const y = frame.y + (frame.height - size) / 2;
  return { kind: 'icon', name, frame: { x, y, width: size, height: size } };
}

/** A date is never truncated: a long one gets a smaller font. */
export function layOutHeading(
  { title, subtitle }: Heading,
  frame: Frame,
  measureText: TextMeasurer,
): LayoutItem[] {
  const fittingScale = (frame.width - 2 * WIDTH_TOLERANCE) / measureText(title, TEXT_STYLES.title);
  const fontSize = Math.floor(TEXT_STYLES.title.fontSize * Math.min(fittingScale, 1));
  return [
    createText(
      title,
      { ...TEXT_STYLES.title, fontSize },
      sliceFrame(frame, ...HEADING_LINES.title),
    ),
    createText(subtitle, TEXT_STYLES.subtitle, sliceFrame(frame, ...HEADING_LINES.subtitle)),
  ];
}

export function layOutPrayerTable({ caption, columns }: PrayerTable, frame: Frame): LayoutItem[] {
  const captionFrame = narrowFrame(frame, AGENDA_PADDING.horizontal);
  const columnsFrame = narrowFrame(frame, PRAYER_TABLE_PADDING);
  const width = columnsFrame.width / columns.length;
  return [
    { kind: 'panel', frame },
    createText(caption, TEXT_STYLES.caption, sliceFrame(captionFrame, ...PRAYER_LINES.caption)),
    { kind: 'divider', frame: sliceFrame(captionFrame, ...PRAYER_LINES.divider) },
    ...columns.flatMap(({ name, label, time }, index) => {
      const columnFrame = { ...columnsFrame, x: columnsFrame.x + index * width, width };
      return [
        createIcon(name, sliceFrame(columnFrame, ...PRAYER_LINES.icon)),
        createText(label, TEXT_STYLES.caption, sliceFrame(columnFrame, ...PRAYER_LINES.label)),
        createText(time, TEXT_STYLES.time, sliceFrame(columnFrame, ...PRAYER_LINES.time)),
      ];
    }),
  ];
}

export function getAgendaHeight({ rows, surplusText }: Agenda): number {
  const rowCount = rows.length + (surplusText === null ? 0 : 1);
  return rowCount * ROW_HEIGHT + 2 * AGENDA_PADDING.vertical;
}

export function countFittingRows(agendaHeight: number): number {
  return Math.floor((agendaHeight - 2 * AGENDA_PADDING.vertical) / ROW_HEIGHT);
}

function layOutRow(
  { kind, title, detail }: AgendaRow,
  frame: Frame,
  measureText: TextMeasurer,
): LayoutItem[] {
  const icon = createIcon(kind, { ...frame, width: ROW_ICON_SIZE });
  const textFrame = narrowFrame(frame, ROW_ICON_SIZE + ROW_GAP, 0);
  if (detail === '') {
    return [icon, createText(title, TEXT_STYLES.rowTitle, textFrame, 'start')];
  }
  const detailWidth = Math.min(
    measureText(detail, TEXT_STYLES.rowDetail) + WIDTH_TOLERANCE,
    MAX_DETAIL_FRACTION * textFrame.width,
  );
  const titleFrame = narrowFrame(textFrame, 0, detailWidth + ROW_GAP);
  const detailFrame = narrowFrame(textFrame, textFrame.width - detailWidth, 0);
  return [
    icon,
    createText(title, TEXT_STYLES.rowTitle, titleFrame, 'start'),
    createText(detail, TEXT_STYLES.rowDetail, detailFrame, 'end'),
  ];
}

export function layOutAgenda(
  { rows, surplusText }: Agenda,
  frame: Frame,
  measureText: TextMeasurer,
): LayoutItem[] {
  const innerFrame = narrowFrame(frame, AGENDA_PADDING.horizontal);
  const getRowFrame = (index: number): Frame =>
    sliceFrame(innerFrame, AGENDA_PADDING.vertical + index * ROW_HEIGHT, ROW_HEIGHT);
  const items: LayoutItem[] = [
    { kind: 'panel', frame },
    ...rows.flatMap((row, index) => layOutRow(row, getRowFrame(index), measureText)),
  ];
  if (surplusText === null) {
    return items;
  }
  const surplusFrame = narrowFrame(getRowFrame(rows.length), ROW_ICON_SIZE + ROW_GAP, 0);
  return [...items, createText(surplusText, TEXT_STYLES.rowDetail, surplusFrame, 'start')];
}
