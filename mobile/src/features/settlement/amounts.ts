import Big from 'big.js';

import { computeFreight, roundMoney } from '../../core/money';
import type { Statement, StatementFigures } from './queries';

export function isPositive(amount: string): boolean {
  return new Big(amount).gt(0);
}

export function negateAmount(amount: string): string {
  return roundMoney(new Big(amount).neg());
}

/** The total that `figures` would give if `statement` were reissued with them. */
export function computeTotal(
  statement: Pick<Statement, 'rate' | 'depositAmount'>,
  figures: Pick<StatementFigures, 'loadedT' | 'demurrageAmount' | 'despatchAmount'>,
): string {
  return roundMoney(
    new Big(computeFreight(figures.loadedT, statement.rate))
      .plus(figures.demurrageAmount)
      .minus(figures.despatchAmount)
      .minus(statement.depositAmount),
  );
}
