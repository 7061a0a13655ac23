import { createFormatter } from '../../core/format/formatter';
import { i18n } from '../../i18n';
import { createFieldSchemas } from './fieldSchemas';

const t = i18n.getFixedT('en', 'fields');
const fields = createFieldSchemas(createFormatter('en', t), t);

const SCHEMAS = {
  text: fields.text(),
  email: fields.email(),
  imo: fields.imo(),
  position: fields.position(),
  year: fields.year(1900, 2030),
  tonnes: fields.tonnes({ max: 50_000 }),
  money: fields.money(),
  percent: fields.number({ min: 0, max: 50 }),
  choice: fields.choice(['bulk', 'tanker']),
  optionalTonnes: fields.optional(fields.tonnes()),
};

test.each([
  ['text', ' Baltic Heron ', 'Baltic Heron'],
  ['email', ' jöse@example.com ', 'jöse@example.com'],
  ['imo', 'IMO 9074729', '9074729'],
  ['position', '1.5, 103', { lat: 1.5, lon: 103 }],
  ['year', '1995', 1995],
  ['tonnes', '25,000 mt', 25_000],
  ['money', '12,5', '12.50'],
  ['money', '999,999,999,999,999.99', '999999999999999.99'],
  ['percent', '0', 0],
  ['optionalTonnes', ' ', null],
  ['optionalTonnes', '25k', 25_000],
])('%s parses "%s"', (schemaName, text, expected) => {
  expect(SCHEMAS[schemaName].parse(text)).toEqual(expected);
});

test.each([
  ['text', ' ', 'Required'],
  ['email', 'jose@', 'Enter a valid e-mail address'],
  ['imo', '9074728', 'Invalid IMO number'],
  ['year', '95', 'Enter a year from 1900 to 2030'],
  ['tonnes', '', 'Required'],
  ['tonnes', 'many', 'Enter a number'],
  ['tonnes', '0', 'Must be more than 0'],
  ['tonnes', '50,001', 'Must be at most 50,000'],
  ['tonnes', '25.000', 'Do you mean 25 or 25\u00A0000?'],
  ['money', '0.005', 'Use at most 2 decimals'],
  ['money', '1000000000000000', 'Must be less than 1,000,000,000,000,000'],
  ['percent', '-1', 'Must be at least 0'],
  ['percent', '1.5', 'Enter a whole number'],
  ['choice', '', 'Choose an option'],
  ['optionalTonnes', '0', 'Must be more than 0'],
])('%s rejects "%s"', (schemaName, text, expected) => {
  expect(SCHEMAS[schemaName].safeParse(text).error.issues[0].message).toBe(expected);
});

test('text is limited to 4,000 characters', () => {
  const { error } = SCHEMAS.text.safeParse('x'.repeat(4001));
  expect(error.issues[0].message).toBe('Use at most 4,000 characters');
});
