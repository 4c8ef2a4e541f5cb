import { expect, test } from 'vitest';
import { resources } from '../src/i18n/resources';

function flatten(strings, path = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const stringsIn = (language) => flatten(resources[language].translation);

const blanksIn = (language) =>
  Object.fromEntries(
    stringsIn(language)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );

test.each(Object.keys(resources).filter((language) => language !== 'en'))(
  'every English string exists in %s, with the same blanks to fill',
  (language) => expect(blanksIn(language)).toEqual(blanksIn('en')),
);

test.each(Object.keys(resources))('no string in %s is empty, exclaims or has loose accents', (language) => {
  const faulty = stringsIn(language).filter(
    ([, text]) => !text.trim() || text.includes('!') || text !== text.normalize(),
  );
  expect(faulty).toEqual([]);
});
