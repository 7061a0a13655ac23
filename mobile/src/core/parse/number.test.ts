import fc from 'fast-check';

import { formatNumberInput } from '../format/number';
import { LANGUAGES } from '../locale';
import { parseNumber, TONNE_UNITS } from './number';

test.each([
  ['25,000', 'en', '25000'],
  ['25 000', 'en', '25000'],
  ['25\u202F000', 'pt', '25000'],
  ["42'500", 'en', '42500'],
  ['42’500.5', 'en', '42500.5'],
  ['25k', 'en', '25000'],
  ['2,5K', 'es', '2500'],
  ['25,000 mt', 'en', '25000'],
  ['25kt', 'en', '25000'],
  ['12,50', 'en', '12.5'],
  ['12.50', 'id', '12.5'],
  ['25.000', 'es', '25000'],
  ['1.250.000', 'en', '1250000'],
  ['1.250,125', 'en', '1250.125'],
  ['1,250.125', 'pt', '1250.125'],
  ['0,125', 'en', '0.125'],
  ['1250.125', 'en', '1250.125'],
  ['.5', 'en', '0.5'],
  ['12.', 'en', '12'],
  ['-3', 'en', '-3'],
  ['２５，０００', 'zh', '25000'],
  ['2.5万吨', 'zh', '25000'],
  ['999,999,999,999,999.99', 'en', '999999999999999.99'],
])('reads "%s" in %s as %s', (text, language, value) => {
  expect(parseNumber(text, language, TONNE_UNITS)).toEqual({ status: 'valid', value });
});

test.each([
  ['25.000', 'en', ['25', '25000']],
  ['25,125', 'pt', ['25.125', '25125']],
  ['1.250k', 'en', ['1250', '1250000']],
])('"%s" in %s has two readings', (text, language, readings) => {
  expect(parseNumber(text, language)).toEqual({ status: 'ambiguous', readings });
});

test.each(['', 'k', '25 kg', '25m', '1e3', '1,2,3', '25 00', '1,000,00', '1..5', '9'.repeat(65)])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text, 'en', TONNE_UNITS)).toEqual({ status: 'invalid' });
  },
);

test.each(LANGUAGES)('reads formatted field text back in %s', (language) => {
  fc.assert(
    fc.property(fc.nat(50_000_000), (kilograms) => {
      const value = String(kilograms / 1000);
      const text = formatNumberInput(value, language);
      expect(parseNumber(text, language)).toEqual({ status: 'valid', value });
    }),
    { seed: 1, examples: [[25_125]] },
  );
});
