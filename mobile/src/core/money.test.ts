import vectors from '../../../test-vectors/rules.json';
import { computeDeposit, computeFreight } from './money';

test.each(vectors.deposit)(
  '$quantityT t × $rate × $depositPct percent is $expected',
  ({ quantityT, rate, depositPct, expected }) => {
    expect(computeDeposit(quantityT, rate, depositPct)).toBe(expected);
  },
);

test('freight rounds half up', () => {
  expect(computeFreight(0.5, '2.01')).toBe('1.01');
});
