import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill, type Tone } from '../../ui';
import type { Statement } from './queries';

const STATUS_TONES: Record<Statement['status'], Tone> = {
  issued: 'warning',
  accepted: 'warning',
  disputed: 'error',
  referred: 'info',
  paid: 'success',
};

export function StatementStatusPill({ status }: Pick<Statement, 'status'>): ReactNode {
  const { t } = useTranslation('settlement');
  return <StatusPill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
