import { getScaleBetweenControls } from './page-margins';

it('does not scale a tall page', () => {
  expect(getScaleBetweenControls(700)).toBe(1);
});

it('fits the 500 points of text on a short page into the 420 between the controls', () => {
  expect(getScaleBetweenControls(552)).toBe(420 / 500);
});
