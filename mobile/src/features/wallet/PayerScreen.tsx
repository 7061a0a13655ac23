import type { ReactNode } from 'react';

import { ForbiddenScreen, QueryScreen } from '../../ui';
import { usePermission } from '../session';
import { useWallets, type WalletOverview } from './queries';

interface PayerScreenProps {
  title: string;
  children: (overview: WalletOverview) => ReactNode;
}

/** Loads the wallets for a screen that needs the permission to pay. */
export function PayerScreen({ title, children }: PayerScreenProps): ReactNode {
  const query = useWallets();
  if (!usePermission('pay')) return <ForbiddenScreen title={title} />;
  return (
    <QueryScreen query={query} title={title}>
      {children}
    </QueryScreen>
  );
}
