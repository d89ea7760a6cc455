import { findTextDirection } from './text-direction';

it.each([
  ['Visit to جدة', 'ltr'],
  ['زيارة Ahmed', 'rtl'],
  ['10 شعبان', 'rtl'],
  ['١٠ Sha’ban', 'ltr'],
  ['École', 'ltr'],
  ['٥:١٧', null],
])('finds that "%s" has the direction %s', (text, expectedDirection) => {
  expect(findTextDirection(text)).toBe(expectedDirection);
});
