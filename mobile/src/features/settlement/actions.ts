import type { Statement, StatementAction } from './queries';

export interface ArrangedActions {
  primary?: StatementAction;
  secondary?: StatementAction;
  /** Rare actions, which are rows in the page instead of buttons in its footer. */
  additional: StatementAction[];
}

export function arrangeActions({
  allowedActions,
  status,
}: Pick<Statement, 'allowedActions' | 'status'>): ArrangedActions {
  const primary = allowedActions.find(
    (action) =>
      action === 'pay' || action === 'accept' || (action === 'reissue' && status === 'disputed'),
  );
  const secondary = allowedActions.find(
    (action) => action !== primary && (action === 'dispute' || action === 'reissue'),
  );
  const additional = allowedActions.filter((action) => action !== primary && action !== secondary);
  return { primary, secondary, additional };
}
