import { readFileSync } from 'node:fs';

import { formatter } from '@lingui/format-po';

const CATALOG_PATH = 'src/i18n/catalogs/ar.po';
const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

const entries = Object.values(formatter().parse(readFileSync(CATALOG_PATH, 'utf8'), {}));

function listMessages(isViolation) {
  return entries.filter(isViolation).map((entry) => entry.message);
}

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<!(?:zero|one|two|few|many|other|=\d+) )\{\w+(?=[,}])/g))]
    .sort()
    .join();
}

it('keeps the placeholders of each message', () => {
  expect(
    listMessages(
      (entry) => listPlaceholders(entry.message) !== listPlaceholders(entry.translation),
    ),
  ).toEqual([]);
});

it('has all six forms in each plural', () => {
  const lacksForm = ({ message, translation }) =>
    message.includes(', plural,') &&
    PLURAL_FORMS.some((form) => !translation.includes(` ${form} {`));

  expect(listMessages(lacksForm)).toEqual([]);
});

it('leaves every digit to the formatter, which follows the digit setting', () => {
  const hasDigit = ({ message, translation }) => /[#٠-٩]|(?<![={])\d/.test(message + translation);

  expect(listMessages(hasDigit)).toEqual([]);
});

it('has no middle dot, which looks like the digit zero', () => {
  expect(listMessages((entry) => entry.translation.includes('·'))).toEqual([]);
});
