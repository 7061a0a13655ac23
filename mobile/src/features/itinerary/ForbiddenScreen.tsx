import type { ReactNode } from 'react';

import { ErrorState, Screen, ScreenHeader } from '../../ui';

export function ForbiddenScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ErrorState kind="forbidden" />
    </Screen>
  );
}
