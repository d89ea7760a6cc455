import { getElement } from '../../src/domain/math';

// The median line. On a page without a centered line, any target gives the same breaks: those
// with the least sum of squared widths.
const TARGET_WIDTH_EM = 17;
// A surah's last line may stay short, to be centered, at this fixed cost.
const CENTERED_LINE = { minWidthEm: 4, maxWidthEm: 12.5, cost: 4 };
const MAX_WORDS_PER_LINE = 18;

export interface MeasuredSection {
  wordWidthsEm: number[];
  endsSurah: boolean;
}

interface Solution {
  cost: number;
  wordCounts: number[];
}

/** The best solution for each number of lines. */
type Solutions = Map<number, Solution>;

function getLineCost(widthEm: number, endsSurah: boolean): number {
  const { minWidthEm, maxWidthEm, cost } = CENTERED_LINE;
  const isCentered = endsSurah && widthEm >= minWidthEm && widthEm <= maxWidthEm;
  return isCentered ? cost : (widthEm - TARGET_WIDTH_EM) ** 2;
}

/** Appends a line to each of `sources`, and keeps the result if it improves on `targets`. */
function appendLine(
  sources: Solutions,
  targets: Solutions,
  wordCount: number,
  lineCost: number,
): void {
  for (const [lineCount, { cost, wordCounts }] of sources) {
    if (cost + lineCost < (targets.get(lineCount + 1)?.cost ?? Infinity)) {
      targets.set(lineCount + 1, { cost: cost + lineCost, wordCounts: [...wordCounts, wordCount] });
    }
  }
}

function appendSection(
  previous: Solutions,
  { wordWidthsEm, endsSurah }: MeasuredSection,
  spaceWidthEm: number,
): Solutions {
  // Element `end` holds the solutions whose last line ends before word `end`.
  const solutionsByEnd = [previous];
  for (let end = 1; end <= wordWidthsEm.length; end += 1) {
    const solutions: Solutions = new Map();
    let widthEm = -spaceWidthEm;
    for (let start = end - 1; start >= Math.max(end - MAX_WORDS_PER_LINE, 0); start -= 1) {
      widthEm += getElement(wordWidthsEm, start) + spaceWidthEm;
      const cost = getLineCost(widthEm, endsSurah && end === wordWidthsEm.length);
      appendLine(getElement(solutionsByEnd, start), solutions, end - start, cost);
    }
    solutionsByEnd.push(solutions);
  }
  return getElement(solutionsByEnd, wordWidthsEm.length);
}

/** Returns the word counts of the `lineCount` most even lines. No line spans two sections. */
export function chooseLineBreaks(
  sections: MeasuredSection[],
  lineCount: number,
  spaceWidthEm: number,
): number[] {
  const solutions = sections.reduce<Solutions>(
    (previous, section) => appendSection(previous, section, spaceWidthEm),
    new Map([[0, { cost: 0, wordCounts: [] }]]),
  );
  const solution = solutions.get(lineCount);
  if (solution === undefined) {
    throw new RangeError(`sections cannot be set in a lineCount of ${lineCount}`);
  }
  return solution.wordCounts;
}
