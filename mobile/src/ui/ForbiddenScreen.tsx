import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function ForbiddenScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ErrorState kind="forbidden" />
    </Screen>
  );
}
