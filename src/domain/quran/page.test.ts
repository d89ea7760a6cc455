import { loadQuranMetadata, loadQuranText } from '../../storage/bundled-data';
import { createRange } from '../math';
import { locateAyah } from './metadata';
import { listPageLines } from './page';

const metadata = loadQuranMetadata();
const text = loadQuranText();
const pages = createRange(604).map((index) => listPageLines(metadata, text, index + 1));

function listWords(lines) {
  return lines.flatMap((line) => line.words ?? []);
}

function formatReference({ ayahId }) {
  const { surah, ayahNumber } = locateAyah(metadata, ayahId);
  return `${surah.number}:${ayahNumber}`;
}

it('reproduces the text exactly when the lines of all pages are joined', () => {
  const words = listWords(pages.flat()).map((word) => word.text);

  expect(words.join(' ')).toBe(text.ayat.join(' '));
});

it('sets every page from page 3 in 15 lines', () => {
  expect(new Set(pages.slice(2).map((lines) => lines.length))).toEqual(new Set([15]));
});

it('marks the end of each ayah once', () => {
  const markedWords = listWords(pages.flat()).filter((word) => word.markerNumber !== null);

  expect(markedWords).toHaveLength(6236);
});

it.each([
  [1, '1:1', '1:7'],
  [2, '2:1', '2:5'],
  [3, '2:6', '2:16'],
  [48, '2:282', '2:282'],
  [50, '3:1', '3:9'],
  [187, '9:1', '9:6'],
  [293, '17:105', '18:4'],
  [604, '112:1', '114:6'],
])('prints page %i from %s to %s', (pageNumber, first, last) => {
  const words = listWords(pages[pageNumber - 1]);

  expect([words[0], words.at(-1)].map(formatReference)).toEqual([first, last]);
});

it.each([
  ['banner', 114],
  ['basmalah', 112],
])('has a %s line for %i surahs', (kind, expectedCount) => {
  expect(pages.flat().filter((line) => line.kind === kind)).toHaveLength(expectedCount);
});

it.each([
  ['Al-Fatiha', 1, 'text'],
  ['Al-Baqara', 2, 'basmalah'],
  ['At-Tawba', 187, 'text'],
])('follows the banner of %s on page %i with a %s line', (_name, pageNumber, kind) => {
  expect(pages[pageNumber - 1].slice(0, 2)).toMatchObject([{ kind: 'banner' }, { kind }]);
});
