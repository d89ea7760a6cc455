import { chooseLineBreaks } from './line-breaks';

function buildSection(wordCount, endsSurah = false) {
  return { wordWidthsEm: Array(wordCount).fill(2), endsSurah };
}

it('makes the lines equally wide', () => {
  expect(chooseLineBreaks([buildSection(12)], 2, 0)).toEqual([6, 6]);
});

it('breaks the line between two sections', () => {
  expect(chooseLineBreaks([buildSection(10), buildSection(14)], 3, 0)).toEqual([10, 7, 7]);
});

it('leaves the last line of a surah short to fill the line before it', () => {
  expect(chooseLineBreaks([buildSection(10, true)], 2, 0.5)).toEqual([7, 3]);
});

it('rejects more lines than words', () => {
  expect(() => chooseLineBreaks([buildSection(2)], 3, 0)).toThrow('lineCount of 3');
});
