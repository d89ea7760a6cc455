import { Skia } from '@shopify/react-native-skia';

import { diskFontFiles } from '../../../../dev/stand-ins/disk-font-files';
import { createRange } from '../../../domain/math';
import { loadQuranText } from '../../../storage';
import { COLOR_SCHEMES, loadFontProvider } from '../../../ui';
import { layOutPage } from './page-layout';

// The smallest supported screen, below its status bar.
const FRAME = { width: 320, height: 548, marginHeight: 26 };
const PAGE_NUMBERS = createRange(604).map((index) => index + 1);
const OVERSCAN = 20;
const BYTES_PER_PIXEL = 4;

let layouts;

beforeAll(async () => {
  const fontProvider = await loadFontProvider(diskFontFiles, ['AmiriQuran']);
  const typesetter = { fontProvider, colors: COLOR_SCHEMES.light };
  layouts = PAGE_NUMBERS.map((pageNumber) => layOutPage(typesetter, pageNumber, FRAME));
});

/** Draws a page and returns whether any pixel of a rectangle, in page coordinates, is painted. */
function hasPaintedPixel(pageNumber, { x, y, width, height }) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().translate(-x, -y);
  surface.getCanvas().drawPicture(layouts[pageNumber - 1].picture);
  const image = surface.makeImageSnapshot();
  const isPainted = image
    .readPixels()
    .some((value, index) => index % BYTES_PER_PIXEL === 3 && value > 0);
  image.dispose();
  surface.dispose();
  return isPainted;
}

function listLineWidths(pageNumber) {
  const { ayahAreas } = layouts[pageNumber - 1];
  return [...new Set(ayahAreas.map(({ y }) => y))].map((y) =>
    Math.round(ayahAreas.filter((area) => area.y === y).reduce((sum, { width }) => sum + width, 0)),
  );
}

it('has a glyph for each character that the pages draw', async () => {
  const data = Skia.Data.fromBytes(await diskFontFiles.readFont('AmiriQuran'));
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), 20);
  const characters = [...new Set(`${loadQuranText().ayat.join('')}\u06DD٠١٢٣٤٥٦٧٨٩\u00A0…`)];

  expect(characters.filter((character) => font.getGlyphIDs(character)[0] === 0)).toEqual([]);
});

it.each([
  ['left', 1 - OVERSCAN],
  ['right', FRAME.width - 1],
])('paints no line of any page up to the %s edge', (_side, x) => {
  const edge = { x, y: 0, width: OVERSCAN, height: FRAME.height };

  expect(PAGE_NUMBERS.filter((pageNumber) => hasPaintedPixel(pageNumber, edge))).toEqual([]);
});

it('paints text beside the margin on each page after the first two', () => {
  const column = { x: 14, y: 0, width: 6, height: FRAME.height };

  expect(PAGE_NUMBERS.filter((pageNumber) => !hasPaintedPixel(pageNumber, column))).toEqual([1, 2]);
});

it('justifies the 15 lines of a page between the margins', () => {
  expect(listLineWidths(3)).toEqual(Array(15).fill(320 - 2 * 14));
});

it('centers the short last line of a surah', () => {
  const { x, width } = layouts[603].ayahAreas.at(-1);

  expect(x + width / 2).toBeCloseTo(160, 0);
});

it('gives every ayah an area, in order', () => {
  const areas = layouts.flatMap(({ ayahAreas }) => ayahAreas).filter(({ width }) => width > 0);

  expect([...new Set(areas.map(({ ayahId }) => ayahId))]).toEqual(
    createRange(6236).map((index) => index + 1),
  );
});
