import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, Screen } from '../../ui';
import { useUser } from '../session';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const [name] = useUser().displayName.split(' ');
  return (
    <Screen>
      <PageTitle title={t(`greeting.${getDayPeriod(new Date().getHours())}`, { name })} />
    </Screen>
  );
}
