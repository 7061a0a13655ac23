import type { ReactNode } from 'react';

import { ErrorState, QueryScreen, Screen, ScreenHeader } from '../../ui';
import { usePermission } from '../session';
import { useWallets, type WalletOverview } from './queries';

interface PayerScreenProps {
  title: string;
  children: (overview: WalletOverview) => ReactNode;
}

/** Loads the wallets for a screen that needs the permission to pay. */
export function PayerScreen({ title, children }: PayerScreenProps): ReactNode {
  const query = useWallets();
  if (!usePermission('pay')) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ErrorState kind="forbidden" />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={title}>
      {children}
    </QueryScreen>
  );
}
