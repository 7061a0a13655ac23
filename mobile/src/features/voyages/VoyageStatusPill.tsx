import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { StatusPill, type Tone } from '../../ui';

const STATUS_TONES: Record<Schema<'VoyageStatus'>, Tone> = {
  draft: 'neutral',
  published: 'success',
  closed: 'warning',
  in_progress: 'info',
  completed: 'neutral',
  cancelled: 'error',
};

export function VoyageStatusPill({ status }: { status: Schema<'VoyageStatus'> }): ReactNode {
  const { t } = useTranslation('voyages');
  return <StatusPill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
