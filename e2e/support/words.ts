import { readFileSync } from 'node:fs';

const LOCALES = new URL(
  '../../mobile/src/translation/locales/',
  import.meta.url,
);

const toPattern = text =>
  text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{.*?\}\}/g, '.+');

/** Matches a label of which one part is the key's text, in any plural form. */
export function wordsOf(language, key) {
  const [file, ...path] = key.split('.');
  const last = path.pop();
  const all = readFileSync(new URL(`${language}/${file}.json`, LOCALES));
  const group = path.reduce((outer, name) => outer[name], JSON.parse(all));
  const forms = ['', '_one', '_few', '_many', '_other'].flatMap(
    form => group[last + form] ?? [],
  );
  return new RegExp(`(^|[.,] )(${forms.map(toPattern).join('|')})($|[:,] )`);
}
