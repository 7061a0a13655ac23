import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, Sheet, type Action } from '../../ui';
import { TextField, useFieldSchemas, useFormSubmit, useZodForm } from '../../ui/form';

const MAX_NAME_LENGTH = 120;

interface SearchNameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  link?: Action;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a saved search's name. It is open for as long as it is mounted. */
export function SearchNameSheet({
  initialName,
  link,
  onSubmit,
  ...sheetProps
}: SearchNameSheetProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const schema = z.object({ name: useFieldSchemas().text(MAX_NAME_LENGTH) });
  const form = useZodForm(schema, { name: initialName.slice(0, MAX_NAME_LENGTH) });
  const { submit, isSubmitting, error } = useFormSubmit(
    form,
    ({ name }) => onSubmit(name),
    sheetProps.onClose,
  );
  return (
    <Sheet visible {...sheetProps} dismissible={!isSubmitting}>
      <TextField
        control={form.control}
        name="name"
        label={t('savedSearches.name')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('common:actions.save')} loading={isSubmitting} onPress={submit} />
      {link && <Button variant="muted" {...link} />}
    </Sheet>
  );
}
