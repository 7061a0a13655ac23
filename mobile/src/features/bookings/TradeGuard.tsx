import type { ReactNode } from 'react';

import { ForbiddenScreen } from '../../ui';
import { usePermission } from '../session';

/** Replaces a form that a link opened for a member who lacks the `trade` permission. */
export function TradeGuard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return usePermission('trade') ? children : <ForbiddenScreen title={title} />;
}
