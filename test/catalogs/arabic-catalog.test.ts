import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';

const CATALOG_DIRECTORY = 'src/i18n/catalogs';
const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

const entries = readdirSync(CATALOG_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('ar.po'))
  .map((filePath) => readFileSync(path.join(CATALOG_DIRECTORY, filePath), 'utf8'))
  .flatMap((text) => Object.values(formatter().parse(text, {})));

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
