import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill, type Tone } from '../../ui';
import type { Verification } from './queries';

export const STATUS_TONES: Record<Verification['status'], Tone> = {
  unverified: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
};

export function VerificationStatusPill({ status }: Pick<Verification, 'status'>): ReactNode {
  const { t } = useTranslation('verification');
  return <StatusPill label={t(`states.${status}.label`)} tone={STATUS_TONES[status]} />;
}
