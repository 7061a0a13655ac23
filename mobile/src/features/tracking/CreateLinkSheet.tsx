import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { z } from 'zod';

import { Button, Card, ErrorNotice, Sheet, Text } from '../../ui';
import {
  ChoiceChipsField,
  TextField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../ui/form';
import { useErrorToast } from '../session';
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
  const showErrorToast = useErrorToast();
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

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      dismissible={!isSubmitting}
      title={t(url === null ? 'create' : 'ready')}
      footer={
        url === null ? (
          <Button label={t('create')} loading={isSubmitting} onPress={submit} />
        ) : (
          <Button
            icon={Share2}
            label={t('share')}
            onPress={() => void Share.share({ message: url }).catch(showErrorToast)}
          />
        )
      }
    >
      {url === null ? (
        <>
          <TextField control={form.control} name="label" label={t('label')} />
          <ChoiceChipsField
            control={form.control}
            name="validDays"
            label={t('validity')}
            options={VALID_DAYS.map((value) => ({
              value,
              label: t('days', { count: Number(value) }),
            }))}
          />
          <ErrorNotice error={error} />
        </>
      ) : (
        <>
          <Text tone="secondary">{t('readyHint')}</Text>
          <Card variant="muted">
            <Text variant="bodySmall" selectable>
              {url}
            </Text>
          </Card>
        </>
      )}
    </Sheet>
  );
}
