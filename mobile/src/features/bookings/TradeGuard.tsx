import type { ReactNode } from 'react';

import { ErrorState, Screen, ScreenHeader } from '../../ui';
import { usePermission } from '../session';

/** Replaces a form that a link opened for a member who lacks the `trade` permission. */
export function TradeGuard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (usePermission('trade')) return children;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ErrorState kind="forbidden" />
    </Screen>
  );
}
