import { en } from '../src/translation/locales/en';
import { pl } from '../src/translation/locales/pl';

const PLURAL = /_(one|few|many|other)$/;

const entriesOf = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : entriesOf(value, [...path, key]),
  );
const keysOf = tree => entriesOf(tree).map(([key]) => key);
const stemsOf = keys =>
  [...new Set(keys.map(key => key.replace(PLURAL, '')))].sort();

/** Each key with the values that its wording takes. A plural form may leave out its count. */
const valuesOf = tree =>
  [
    ...new Set(
      entriesOf(tree).flatMap(([key, text]) =>
        [...text.matchAll(/{{\s*(\w+)/g)]
          .filter(([, name]) => name !== 'count')
          .map(([, name]) => `${key.replace(PLURAL, '')}: ${name}`),
      ),
    ),
  ].sort();

test('English and Polish have the same keys', () => {
  expect(stemsOf(keysOf(pl))).toEqual(stemsOf(keysOf(en)));
});

test('both languages fill in the same values', () => {
  expect(valuesOf(pl)).toEqual(valuesOf(en));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Polish', pl, ['one', 'few', 'many', 'other']],
])('%s has every plural form', (_, tree, forms) => {
  const keys = keysOf(tree);
  const needed = stemsOf(keys.filter(key => PLURAL.test(key))).flatMap(stem =>
    forms.map(form => `${stem}_${form}`),
  );
  expect(needed.filter(key => !keys.includes(key))).toEqual([]);
});

test('no refusal or rule has two different wordings', () => {
  const wordings = new Map();
  const clashes = entriesOf(en)
    .map(([key, text]) => [key.replace(/^\w+\./, ''), text])
    .filter(([key]) => /^(errors|rules)\./.test(key))
    .filter(([key, text]) => {
      const clash = wordings.has(key) && wordings.get(key) !== text;
      wordings.set(key, text);
      return clash;
    });
  expect(clashes).toEqual([]);
});
