import { i18n } from '../../i18n';
import { createFormatter } from './formatter';

const createFormat = (language) => createFormatter(language, i18n.getFixedT('en', 'fields'));
const format = createFormat('en');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en', '37800', 'USD', '$37,800.00'],
  ['en', '999999999999999.99', 'IDR', 'Rp999,999,999,999,999.99'],
  ['en', '-15000', 'GBP', '−£15,000.00'],
  ['en', '-0.001', 'USD', '$0.00'],
  ['es', '1234.5', 'EUR', '1.234,50\u00A0€'],
  ['pt', '1234.5', 'SGD', 'S$\u00A01.234,50'],
  ['pt', '1234.5', 'USD', 'US$\u00A01.234,50'],
  ['zh', '1234.5', 'USD', 'US$1,234.50'],
  ['id', '1234.5', 'IDR', 'Rp1.234,50'],
  ['zh', '1234.5', 'CNY', 'CN¥1,234.50'],
])('formats money in %s: %s %s', (language, amount, currency, expected) => {
  expect(createFormat(language).money(amount, currency)).toBe(expected);
});

test('signs a credit on request', () => {
  expect(format.money('50', 'USD', { showSign: true })).toBe('+$50.00');
});

test.each([
  ['rate', ['31.5', 'USD'], '$31.50/t'],
  ['tonnes', [38200], '38,200\u00a0t'],
  ['tonnes', [0.1 + 0.2], '0.3\u00a0t'],
  ['metres', [180], '180.0\u00a0m'],
  ['distance', [5429.6], '5,430\u00a0nm'],
  ['speed', [12.44], '12.4\u00a0kn'],
  ['course', [26.2], '026°'],
  ['course', [359.7], '000°'],
  ['percent', [12.5], '12.5%'],
  ['position', [{ lat: 1.26333, lon: 103.83667 }], "01°15.8'N 103°50.2'E"],
  ['position', [{ lat: -23.99999, lon: -46.1 }], "24°00.0'S 046°06.0'W"],
  ['duration', [29], '1 d 05 h'],
  ['duration', [47.9], '2 d 00 h'],
  ['duration', [3.25], '3 h 15 min'],
  ['duration', [0.75], '45 min'],
  ['age', ['2027-01-11T12:00:30Z'], 'just now'],
  ['age', ['2027-01-11T04:30:00Z'], '7 h ago'],
  ['age', ['2027-01-08T11:00:00Z'], '3 d ago'],
  ['date', ['2026-12-04'], '4 Dec'],
  ['date', ['2025-12-04'], '4 Dec 2025'],
  ['month', ['2027-02-01'], 'February'],
  ['day', ['2027-01-11T01:00:00Z', 'America/Sao_Paulo'], '10 Jan'],
  ['portTime', ['2027-01-19T17:00:00Z', 'America/Sao_Paulo'], 'Tue 19 Jan, 14:00 UTC−3'],
  ['utcOffset', ['2027-01-19T17:00:00Z', 'Asia/Kolkata'], 'UTC+5:30'],
  ['utcOffset', ['2027-01-19T17:00:00Z', 'Europe/London'], 'UTC'],
])('%s(%j) is %s', (member, parameters, expected) => {
  expect(format[member](...parameters)).toBe(expected);
});

test.each([
  ['en', '2027-02-03', '2027-02-03', '3 Feb'],
  ['en', '2027-02-03', '2027-02-09', '3–9 Feb'],
  ['en', '2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['en', '2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
  ['en', '2028-02-03', '2028-02-09', '3–9 Feb 2028'],
  ['es', '2027-01-03', '2027-01-09', '3–9 ene'],
  ['pt', '2027-02-03', '2027-02-09', '3–9 fev'],
  ['id', '2027-05-03', '2027-05-09', '3–9 Mei'],
  ['zh', '2027-02-03', '2027-02-09', '2月3日–9日'],
])('formats a range in %s: %s to %s', (language, start, end, expected) => {
  expect(createFormat(language).dateRange(start, end)).toBe(expected);
});
