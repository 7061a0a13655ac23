import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

/** Asks for confirmation before the screen is removed while its form has unsaved changes. */
export function DiscardGuard<TValues extends FieldValues, TOutput>({
  control,
}: {
  control: Control<TValues, unknown, TOutput>;
}): ReactNode {
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
