import fc from 'fast-check';

import { createRange } from '../math';
import { addDays } from '../time';
import {
  createKhatma,
  findRamadanEnd,
  getKhatmaProgress,
  rescheduleKhatma,
  setKhatmaPosition,
} from './khatma';

const FIRST_DAY = '2027-03-01';
const SECOND_DAY = '2027-03-02';
const LAST_DAY = '2027-03-30';
const NEW_KHATMA = createKhatma(FIRST_DAY, LAST_DAY);

function readOnFirstDay(pageCount) {
  return setKhatmaPosition(NEW_KHATMA, pageCount, FIRST_DAY);
}

function readPortion(khatma, date) {
  const { portion } = getKhatmaProgress(khatma, date);
  return setKhatmaPosition(khatma, khatma.readPageCount + portion.pageCount, date);
}

describe('the portion', () => {
  it('is 604 pages divided by 30 days, rounded up', () => {
    expect(getKhatmaProgress(NEW_KHATMA, FIRST_DAY).portion.pageCount).toBe(21);
  });

  it('keeps its range while it is being read', () => {
    expect(getKhatmaProgress(readOnFirstDay(15), FIRST_DAY).portion).toEqual({
      firstPageNumber: 1,
      pageCount: 21,
      readPageCount: 15,
    });
  });

  it('is recomputed the next day from the pages that remain', () => {
    expect(getKhatmaProgress(readOnFirstDay(314), SECOND_DAY).portion).toEqual({
      firstPageNumber: 315,
      pageCount: 290 / 29,
      readPageCount: 0,
    });
  });

  it('is all remaining pages on the last day', () => {
    expect(getKhatmaProgress(readOnFirstDay(500), LAST_DAY).portion.pageCount).toBe(104);
  });

  it('starts at a position that was corrected backward', () => {
    const khatma = setKhatmaPosition(readOnFirstDay(100), 24, SECOND_DAY);

    expect(getKhatmaProgress(khatma, SECOND_DAY).portion).toEqual({
      firstPageNumber: 25,
      pageCount: 580 / 29,
      readPageCount: 0,
    });
  });

  it('completes a khatma of any length if it is read every day', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 700 }), (dayCount) => {
        const dates = createRange(dayCount).map((index) => addDays(FIRST_DAY, index));

        const khatma = dates.reduce(readPortion, createKhatma(FIRST_DAY, dates.at(-1)));

        expect(khatma.readPageCount).toBe(604);
      }),
    );
  });
});

it('lowers the daily page count once the reading passes today’s portion', () => {
  expect(getKhatmaProgress(readOnFirstDay(314), FIRST_DAY).dailyPageCount).toBe(290 / 29);
});

it.each([
  ['active', 20, FIRST_DAY],
  ['portionDone', 21, FIRST_DAY],
  ['active', 603, LAST_DAY],
  ['overdue', 603, '2027-03-31'],
  ['complete', 604, '2027-03-31'],
])('is %s with %i pages read, on %s', (status, pageCount, today) => {
  expect(getKhatmaProgress(readOnFirstDay(pageCount), today).status).toBe(status);
});

// The schedule has 20.13 pages a day: 20 are due before the second day, and 41 by its end.
it.each([
  [5, -15],
  [20, 0],
  [41, 0],
  [50, 9],
])('with %i pages read, leads the schedule of the second day by %i', (pageCount, expected) => {
  expect(getKhatmaProgress(readOnFirstDay(pageCount), SECOND_DAY).leadPageCount).toBe(expected);
});

it('shows 99% until the last page is read', () => {
  expect(getKhatmaProgress(readOnFirstDay(603), FIRST_DAY).fraction).toBe(0.99);
});

it('puts an overdue khatma on schedule, at its position, when it gets a new date', () => {
  const khatma = rescheduleKhatma(readOnFirstDay(504), '2027-04-19', '2027-04-10');

  expect(getKhatmaProgress(khatma, '2027-04-10')).toMatchObject({
    status: 'active',
    nextPageNumber: 505,
    dailyPageCount: 10,
    leadPageCount: 0,
  });
});

// Umm al-Qura: 1 Shawwal is 2027-03-09 in 1448, and 2028-02-26 in 1449.
it.each([
  ['2027-01-18', 0, '2027-03-08'],
  ['2027-03-08', 0, '2027-03-08'],
  ['2027-03-09', 0, '2028-02-25'],
  ['2027-01-18', -1, '2027-03-09'],
])(
  'on %s with an adjustment of %i, finds the end of Ramadan on %s',
  (today, adjustmentDays, expected) => {
    expect(findRamadanEnd(today, adjustmentDays)).toBe(expected);
  },
);
