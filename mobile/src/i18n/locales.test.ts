import { LANGUAGES, type Language } from '../core/locale';
import { i18n, resources } from '.';

const TARGET_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(tree: object, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Maps each `namespace:key` of `language` to its text. */
function getStrings(language: Language): Map<string, string> {
  return new Map(
    Object.entries(resources[language]).flatMap(([name, tree]) => flattenStrings(tree, `${name}:`)),
  );
}

const englishStrings = getStrings('en');

/** CLDR puts 0 in the Portuguese `one`, but a count of 0 takes the plural, which `_zero` holds. */
function listPluralCategories(language: Language): Intl.LDMLPluralRule[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return language === 'pt' ? ['zero', ...pluralCategories] : pluralCategories;
}

/** Maps each key that `language` needs, in its own plural categories, to the English text. */
function getSourceStrings(language: Language): Map<string, string> {
  const pluralCategories = listPluralCategories(language);
  return new Map(
    [...englishStrings].flatMap(([key, text]): [string, string][] => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
      return pluralCategories.map((category) => {
        const pluralKey = key.replace(PLURAL_SUFFIX, `_${category}`);
        const otherKey = key.replace(PLURAL_SUFFIX, '_other');
        return [pluralKey, englishStrings.get(pluralKey) ?? englishStrings.get(otherKey) ?? text];
      });
    }),
  );
}

function listVariables(text: string): string {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

test.each(LANGUAGES)('%s has every key and plural form', (language) => {
  const strings = getStrings(language);

  const missingKeys = [...getSourceStrings(language).keys()].filter((key) => !strings.get(key));

  expect(missingKeys).toEqual([]);
});

test.each(LANGUAGES)('%s has no extra key or plural form', (language) => {
  const sourceStrings = getSourceStrings(language);

  const extraKeys = [...getStrings(language).keys()].filter((key) => !sourceStrings.has(key));

  expect(extraKeys).toEqual([]);
});

test.each(TARGET_LANGUAGES)('%s interpolates the same variables as English', (language) => {
  const sourceStrings = getSourceStrings(language);

  const mismatches = [...getStrings(language)].filter(
    ([key, text]) => listVariables(text) !== listVariables(sourceStrings.get(key) ?? text),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['es', 1, '1 página'],
  ['es', 1_000_000, '1000000 páginas'],
  ['id', 1, '1 halaman'],
  ['pt', 0, '0 páginas'],
  ['pt', 1, '1 página'],
  ['pt', 2, '2 páginas'],
  ['pt', 1_000_000, '1000000 páginas'],
  ['zh', 1, '1 页'],
])('%s selects its own plural form for %i', (language, count, expected) => {
  expect(i18n.t('documents:pageCount', { lng: language, count })).toBe(expected);
});
