import { COUNTRY_CODES, getCountryName } from './countries';
import { LANGUAGES } from './locale';

test('lists the 249 ISO 3166-1 codes', () => {
  expect(COUNTRY_CODES).toHaveLength(249);
});

test.each(LANGUAGES)('names every country in %s', (language) => {
  expect(COUNTRY_CODES.filter((code) => getCountryName(code, language) === code)).toEqual([]);
});

test('NA is Namibia', () => {
  expect(getCountryName('NA', 'en')).toBe('Namibia');
});

test('HK has its short name', () => {
  expect(getCountryName('HK', 'en')).toBe('Hong Kong');
});
