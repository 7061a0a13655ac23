import { getStatementPeriod } from './statementPeriods';

test.each([
  ['thisMonth', '2027-03-31', { fromDate: '2027-03-01' }],
  ['lastMonth', '2027-03-31', { fromDate: '2027-02-01', toDate: '2027-02-28' }],
  ['lastMonth', '2027-01-01', { fromDate: '2026-12-01', toDate: '2026-12-31' }],
  ['thisYear', '2027-03-31', { fromDate: '2027-01-01' }],
] as const)('%s on %s', (name, today, expected) => {
  expect(getStatementPeriod(name, today)).toEqual(expected);
});
