import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorNotice, type Action } from '../../ui';
import type { FormSubmission } from '../../ui/form';

interface EntrySheetButtonsProps {
  isDirty: boolean;
  saving: FormSubmission;
  /** Omit it for an entry that cannot be withdrawn. */
  withdrawal?: Action;
  onClose: () => void;
}

/** The end of a sheet that edits an SOF or tally entry. */
export function EntrySheetButtons({
  isDirty,
  saving,
  withdrawal,
  onClose,
}: EntrySheetButtonsProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'actions' });
  return (
    <>
      <ErrorNotice error={saving.error} />
      {withdrawal && <Button variant="link" {...withdrawal} />}
      <ButtonRow>
        <Button variant="muted" label={t(isDirty ? 'discard' : 'cancel')} onPress={onClose} />
        <Button fill label={t('save')} loading={saving.isSubmitting} onPress={saving.submit} />
      </ButtonRow>
    </>
  );
}
