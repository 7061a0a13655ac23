import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, Sheet } from '../../ui';
import {
  ChoiceChipsField,
  TextField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../ui/form';
import { CreatedLinkSheet } from '../links';
import { useCreateTrackingLink } from './queries';

const VALID_DAYS = ['7', '30', '90'] as const;

interface CreateLinkSheetProps {
  voyageId: string;
  visible: boolean;
  onClose: () => void;
}

/** Creates a link, then shows its address for the only time. */
export function CreateLinkSheet({ voyageId, visible, onClose }: CreateLinkSheetProps): ReactNode {
  const { t } = useTranslation('tracking', { keyPrefix: 'links' });
  const fields = useFieldSchemas();
  const createLink = useCreateTrackingLink(voyageId);
  const [url, setUrl] = useState<string | null>(null);
  const schema = z.object({ label: fields.text(120), validDays: fields.choice(VALID_DAYS) });
  const form = useZodForm(schema, { label: '', validDays: '30' });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    ({ label, validDays }) => createLink.mutateAsync({ label, validDays: Number(validDays) }),
    (link) => setUrl(link.url),
  );

  function closeSheet(): void {
    onClose();
    if (url !== null) form.reset({ label: '', validDays: '30' });
    setUrl(null);
  }

  if (url !== null) {
    return (
      <CreatedLinkSheet
        url={url}
        title={t('ready')}
        subtitle={t('readyHint')}
        shareLabel={t('share')}
        onClose={closeSheet}
      />
    );
  }
  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      dismissible={!isSubmitting}
      title={t('create')}
      footer={<Button label={t('create')} loading={isSubmitting} onPress={submit} />}
    >
      <TextField control={form.control} name="label" label={t('label')} />
      <ChoiceChipsField
        control={form.control}
        name="validDays"
        label={t('validity')}
        options={VALID_DAYS.map((value) => ({ value, label: t('days', { count: Number(value) }) }))}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
