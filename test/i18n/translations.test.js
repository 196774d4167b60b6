import fs from 'node:fs';
import path from 'node:path';
import { ICON_CATEGORIES } from '../../src/diagram/icons/iconLibrary';
import { i18n, INTERFACE_LANGUAGES } from '../../src/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;
// Icon keys are built from icon ids; the icon library's test covers them.
const ASSEMBLED_KEY_PATTERN = /^icons\.(names|categories)\b/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function getTexts(language) {
  return new Map(listEntries(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{[^}]+}}/g))].sort().join();
}

function listKeysInSource() {
  const namespaces = Object.keys(i18n.getResourceBundle('en', 'translation'));
  const keyPattern = new RegExp(
    `(?<=['"])(${namespaces.join('|')})(\\.\\w+)+(?=['"])`,
    'g',
  );
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(
      fileName =>
        fs
          .readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')
          .match(keyPattern) ?? [],
    );
}

const englishTexts = getTexts('en');
const englishKeys = new Set(
  [...englishTexts.keys()].map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')),
);
const usedKeys = new Set(listKeysInSource());
const listAbsentKeys = (keys, otherKeys) =>
  [...keys].filter(key => !otherKeys.has(key));
const isLiteralKey = key => !ASSEMBLED_KEY_PATTERN.test(key);

test('has an English text for every key in the source', () => {
  expect(listAbsentKeys(usedKeys, englishKeys).filter(isLiteralKey)).toEqual(
    [],
  );
});

test('has no unused key', () => {
  expect(listAbsentKeys(englishKeys, usedKeys).filter(isLiteralKey)).toEqual(
    [],
  );
});

// French and Portuguese use the singular form for zero too, so no form may hard-code "1".
test('has the count placeholder in every plural form', () => {
  const textsWithoutCount = [...englishTexts].filter(
    ([key, text]) =>
      PLURAL_SUFFIX_PATTERN.test(key) && !text.includes('{{count'),
  );

  expect(textsWithoutCount).toEqual([]);
});

describe.each(INTERFACE_LANGUAGES)('%s', language => {
  const texts = getTexts(language);

  test('has every English key', () => {
    expect(listAbsentKeys(englishTexts.keys(), texts)).toEqual([]);
  });

  test('has no other key', () => {
    expect(listAbsentKeys(texts.keys(), englishTexts)).toEqual([]);
  });

  test('has the placeholders of the English texts', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(text) !== listPlaceholders(englishTexts.get(key)),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has a name and a synonym for every icon', () => {
    const incompleteIconIds = ICON_CATEGORIES.flatMap(
      ({ iconIds }) => iconIds,
    ).filter(iconId => !texts.get(`icons.names.${iconId}`)?.includes(', '));

    expect(incompleteIconIds).toEqual([]);
  });
});
