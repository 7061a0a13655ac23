import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import { showToast } from '../../ui';
import { FormScreen, TextField, useFieldSchemas, useZodForm } from '../../ui/form';
import { useOrganization } from '../session';
import { CompanyDocuments } from './CompanyDocuments';
import { useSubmitVerification, type Verification } from './queries';
import { StatusCard } from './StatusCard';

export function SubmissionForm({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation('verification');
  const { name } = useOrganization();
  const { submission } = verification;
  const submitVerification = useSubmitVerification();
  const fields = useFieldSchemas();
  const form = useZodForm(
    z.object({ legalName: fields.text(120), registrationNumber: fields.text(40) }),
    {
      legalName: submission?.legalName ?? name,
      registrationNumber: submission?.registrationNumber ?? '',
    },
  );

  // The new status unmounts the form, so `onSuccess` would not run.
  async function submitDetails(details: Schema<'VerificationRequest'>): Promise<void> {
    await submitVerification.mutateAsync(details);
    showToast({ message: t('submitted') });
  }

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={name}
      submitLabel={t(submission ? 'resubmit' : 'submit')}
      onSubmit={submitDetails}
    >
      <StatusCard verification={verification} />
      <TextField
        control={form.control}
        name="legalName"
        label={t('legalName')}
        hint={t('legalNameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="registrationNumber"
        label={t('registrationNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CompanyDocuments />
    </FormScreen>
  );
}
