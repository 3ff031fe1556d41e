// Every text that the code asks for exists in each language, and no other.
import assert from 'node:assert/strict';
import {basename} from 'node:path';
import {test} from 'node:test';
import {filesUnder, read} from '../support/projectFiles.js';

const PLURAL = /_(one|other)$/;
// i18next picks `key_suffix` by a count or a context, where the code names `key`.
const VARIANT = /_\w+$/;

// The product's name, and date-fns patterns.
const NOT_WORDS = /^info\.appName$|Pattern$/;

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flatten(child, `${key}.${name}`),
      );

const textsIn = language =>
  new Map(
    filesUnder(`src/locales/${language}`)
      .filter(file => file.endsWith('.json'))
      .flatMap(file =>
        flatten(JSON.parse(read(file)), basename(file, '.json')),
      ),
  );

const english = textsIn('en');
const keys = [
  ...new Set([...english.keys()].map(key => key.replace(VARIANT, ''))),
];
const areas = filesUnder('src/locales/en').map(file => basename(file, '.json'));

const code = filesUnder('src')
  .filter(file => /\.jsx?$/.test(file))
  .map(file => read(file).replace(/^\s*(\/\/|\/?\*).*/gm, ''))
  .filter(source => /\bt\(/.test(source))
  .join('\n');

// A key in the code is a whole literal, or a template that starts with its area.
const asked = [
  ...new Set(
    code.match(
      new RegExp(
        `(?<=['"\`])(${areas.join('|')})(\\.([\\w.]|\\$\\{[^}]+\\})+)(?=['"\`])`,
        'g',
      ),
    ),
  ),
];
const patternOf = key =>
  new RegExp(
    `^${key
      .split(/\$\{[^}]+\}/)
      .map(part => part.replaceAll('.', '\\.'))
      .join('\\w+')}$`,
  );

test('no key that the code asks for is missing', () => {
  assert.ok(asked.includes('common.retry'));
  assert.deepEqual(
    asked.filter(name => !keys.some(key => patternOf(name).test(key))),
    [],
  );
});

test('no key is unused', () => {
  const patterns = asked.map(patternOf);
  assert.deepEqual(
    keys.filter(key => !patterns.some(pattern => pattern.test(key))),
    [],
  );
});

test('every English plural has both forms', () => {
  const plurals = [...english.keys()].filter(key => PLURAL.test(key));
  const forms = plurals.flatMap(key =>
    ['_one', '_other'].map(form => key.replace(PLURAL, form)),
  );
  assert.deepEqual(
    forms.filter(key => !english.has(key)),
    [],
  );
});

for (const [language, script] of [
  ['ko', /[가-힣]/],
  ['ja', /[ぁ-ヿ一-龯]/],
]) {
  const texts = textsIn(language);

  // Hermes lacks Intl.PluralRules, so i18next asks for `key_one` in every language,
  // and would find it in English. The bare key is found first, for any count.
  test(`${language} has the English keys, and a bare key for each plural`, () => {
    assert.deepEqual(
      [...texts.keys()].sort(),
      [
        ...new Set([...english.keys()].map(key => key.replace(PLURAL, ''))),
      ].sort(),
    );
  });

  test(`${language} keeps each placeholder, and leaves no English word as a text`, () => {
    const placeholders = text => (text.match(/\{\{.*?\}\}/g) ?? []).sort();
    for (const [key, text] of texts) {
      assert.deepEqual(
        placeholders(text),
        placeholders(english.get(key) ?? english.get(`${key}_other`)),
        key,
      );
      const hasWords = /[a-z]{3}/.test(text.replace(/\{\{.*?\}\}/g, ''));
      assert.ok(!hasWords || script.test(text) || NOT_WORDS.test(key), key);
    }
  });
}
