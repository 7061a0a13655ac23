import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Card, KeyValueRow, Notice, QueryScreen, Screen, ScreenHeader } from '../../ui';
import { useOrganization } from '../session';
import { CompanyDocuments } from './CompanyDocuments';
import { useVerification } from './queries';
import { StatusCard } from './StatusCard';
import { SubmissionForm } from './SubmissionForm';

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation('verification');
  const { name } = useOrganization();
  const query = useVerification();
  return (
    <QueryScreen query={query} title={t('title')}>
      {(verification) => {
        const { status, submission, allowedActions } = verification;
        if (allowedActions.includes('submit'))
          return <SubmissionForm verification={verification} />;
        return (
          <Screen
            header={<ScreenHeader title={t('title')} subtitle={name} />}
            onRefresh={query.refetch}
          >
            <StatusCard verification={verification} />
            {['unverified', 'rejected'].includes(status) && <Notice message={t('askAdmin')} />}
            {submission && <SubmissionCard submission={submission} />}
            {submission && <CompanyDocuments isLocked={status === 'pending'} />}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

interface SubmissionCardProps {
  submission: Schema<'VerificationSubmissionResponse'>;
}

function SubmissionCard({ submission }: SubmissionCardProps): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const { country } = useOrganization();
  return (
    <Card label={t('details')}>
      <KeyValueRow label={t('legalName')} value={submission.legalName} />
      <KeyValueRow label={t('registrationNumber')} value={submission.registrationNumber} />
      <KeyValueRow label={t('country')} value={format.country(country)} />
      <KeyValueRow
        label={t(submission.decidedAt ? 'verifiedAt' : 'submittedAt')}
        value={format.day(submission.decidedAt ?? submission.submittedAt)}
      />
    </Card>
  );
}
