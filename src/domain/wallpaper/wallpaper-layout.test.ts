import fc from 'fast-check';

import { createRange } from '../math';
import { PRAYER_TIME_NAMES } from '../prayer';
import { getSceneSize } from './geometry';
import { getRowCapacity, layOutWallpaper } from './wallpaper-layout';

const SCENE_SIZE = { width: 390, height: 844 };
const HEADING = { title: '10 Sha’ban 1448', subtitle: 'Monday, 18 January 2027' };
const PRAYER_TABLE = {
  caption: 'Riyadh',
  columns: PRAYER_TIME_NAMES.map((name) => ({ name, label: name, time: '12:00' })),
};
const ROW = { kind: 'event', title: 'Family visit', detail: '7:30 PM' };
const AGENDA = { rows: [ROW], surplusText: null };

function measureText(text, { fontSize }) {
  return 0.5 * fontSize * text.length;
}

function layOutSections(sections, sceneSize = SCENE_SIZE) {
  const content = { direction: 'ltr', heading: null, prayerTable: null, agenda: null, ...sections };
  return layOutWallpaper(content, sceneSize, measureText);
}

function findText(items, text) {
  return items.find((item) => item.text === text);
}

const fullLayouts = fc
  .record({
    width: fc.integer({ min: 480, max: 2100 }),
    aspectRatio: fc.double({ min: 1, max: 2.8, noNaN: true }),
    heading: fc.constantFrom(HEADING, null),
    prayerTable: fc.constantFrom(PRAYER_TABLE, null),
  })
  .map(({ width, aspectRatio, ...sections }) => {
    const sceneSize = getSceneSize({ width, height: width * aspectRatio });
    const rows = createRange(getRowCapacity(sections, sceneSize)).map(() => ROW);
    const items = layOutSections({ ...sections, agenda: { rows, surplusText: null } }, sceneSize);
    return { sceneSize, rows, frames: items.map(({ frame }) => frame) };
  });

it('leaves the top 30% of any screen empty', () => {
  fc.assert(
    fc.property(fullLayouts, ({ sceneSize, frames }) => {
      expect(Math.min(...frames.map(({ y }) => y))).toBeGreaterThan(0.3 * sceneSize.height);
    }),
  );
});

it('leaves the bottom 15% of any screen empty', () => {
  fc.assert(
    fc.property(fullLayouts, ({ sceneSize, frames }) => {
      const bottomY = Math.max(...frames.map(({ y, height }) => y + height));

      expect(bottomY).toBeLessThan(0.85 * sceneSize.height);
    }),
  );
});

it('has room for four rows on any screen', () => {
  fc.assert(
    fc.property(fullLayouts, ({ rows }) => {
      expect(rows.length).toBeGreaterThanOrEqual(4);
    }),
  );
});

it('has no items without sections', () => {
  expect(layOutSections({})).toEqual([]);
});

it('puts the agenda directly below the dates if the prayer times are off', () => {
  const items = layOutSections({ heading: HEADING, agenda: AGENDA });

  const subtitle = findText(items, HEADING.subtitle).frame;
  const panel = items.find(({ kind }) => kind === 'panel').frame;
  expect(panel.y - (subtitle.y + subtitle.height)).toBeLessThan(subtitle.height);
});

it('reduces the font of a long date until it fits', () => {
  const title = '28 Jumada al-Akhirah 1448';

  const { frame, style } = findText(layOutSections({ heading: { ...HEADING, title } }), title);

  expect(measureText(title, style)).toBeLessThan(frame.width);
});

it('ends a title before its time', () => {
  const items = layOutSections({ agenda: AGENDA });

  const { x, width } = findText(items, ROW.title).frame;
  expect(x + width).toBeLessThan(findText(items, ROW.detail).frame.x);
});

it('puts Fajr on the right in a right-to-left layout', () => {
  const items = layOutSections({ direction: 'rtl', prayerTable: PRAYER_TABLE });

  expect(findText(items, 'fajr').frame.x).toBeGreaterThan(findText(items, 'isha').frame.x);
});
