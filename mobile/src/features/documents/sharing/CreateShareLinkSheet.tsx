import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, Sheet } from '../../../ui';
import {
  NumberField,
  TextField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../../ui/form';
import { CreatedLinkSheet } from '../../links';
import { useCreateShareLink } from '../queries';

const MAX_DAY_COUNT = 30;

interface CreateShareLinkSheetProps {
  documentId: string;
  onClose: () => void;
}

/** Open while it is mounted. */
export function CreateShareLinkSheet({
  documentId,
  onClose,
}: CreateShareLinkSheetProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'sharing' });
  const fields = useFieldSchemas();
  const createLink = useCreateShareLink(documentId);
  const schema = z.object({
    label: fields.optional(fields.text(120)),
    expiresInDays: fields.number({ min: 1, max: MAX_DAY_COUNT }),
  });
  const form = useZodForm(schema, { label: '', expiresInDays: '7' });
  const { submit, isSubmitting, error } = useFormSubmit(form, (values) =>
    createLink.mutateAsync(values),
  );
  const url = createLink.data?.url;

  if (url) {
    return (
      <CreatedLinkSheet
        url={url}
        title={t('ready')}
        subtitle={t('readyHint')}
        shareLabel={t('sendLink')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      visible
      onClose={onClose}
      dismissible={!isSubmitting}
      title={t('createLink')}
      subtitle={t('linksHint')}
      footer={<Button label={t('createLink')} loading={isSubmitting} onPress={submit} />}
    >
      <TextField control={form.control} name="label" label={t('label')} />
      <NumberField
        isInteger
        control={form.control}
        name="expiresInDays"
        label={t('dayCount')}
        hint={t('dayCountHint', { max: MAX_DAY_COUNT })}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
