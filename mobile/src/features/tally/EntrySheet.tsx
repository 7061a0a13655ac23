import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../i18n/useFormat';
import { Button, ButtonRow, ConfirmSheet, ErrorNotice, Sheet } from '../../ui';
import {
  ChoiceChipsField,
  DateTimeField,
  FieldRow,
  NumberField,
  SelectField,
  TonnesField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../ui/form';
import { buildAmountShape } from './amountSchema';
import { getPortTimeZone, type Voyage } from './selection';
import { DIRECTIONS, type Tally } from './totals';
import { isFailed, type TallyRow } from './useRunningTally';
import { useTallyActions } from './useTallyActions';
import { useTallyLabels } from './useTallyLabels';

interface EntrySheetProps {
  voyage: Voyage;
  tally: Tally;
  row: TallyRow;
  onClose: () => void;
}

/** Corrects or withdraws one entry. Open while it is mounted. */
export function EntrySheet({ voyage, tally, row, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation(['tally', 'common']);
  const format = useFormat();
  const fields = useFieldSchemas();
  const { options, describeItem } = useTallyLabels(tally);
  const { saveEntry, withdrawEntry } = useTallyActions(voyage, tally);
  const schema = z
    .object({
      ...buildAmountShape(fields),
      direction: fields.choice(DIRECTIONS),
      holdId: fields.selection(),
      bookingId: fields.selection(),
      at: fields.instant(),
    })
    .refine(({ tonnes, pieces }) => tonnes !== null || pieces !== null, {
      path: ['tonnes'],
      error: t('form.amountRequired'),
    });
  const form = useZodForm(schema, {
    tonnes: format.numberInput(row.tonnes || null),
    pieces: format.numberInput(row.pieces),
    direction: row.direction,
    holdId: row.holdId,
    bookingId: row.bookingId,
    at: row.at,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const direction = useWatch({ control, name: 'direction' }) === 'load' ? 'load' : 'discharge';
  const saving = useFormSubmit(form, (values) => saveEntry(values, row), onClose);
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useFormSubmit(form, () => withdrawEntry(row), onClose);

  function confirmWithdrawal(): void {
    // Invalid edits would otherwise block the submission.
    form.reset();
    withdrawal.submit();
  }

  return (
    <>
      <Sheet visible onClose={onClose} dismissible={!isDirty} title={t('form.title')}>
        <FieldRow>
          <TonnesField control={control} name="tonnes" label={t('form.tonnes')} />
          <NumberField control={control} name="pieces" label={t('form.pieces')} isInteger />
        </FieldRow>
        <ChoiceChipsField
          control={control}
          name="direction"
          label={t('form.direction')}
          options={options.direction}
        />
        <FieldRow>
          {(['holdId', 'bookingId'] as const).map((name) => (
            <SelectField
              key={name}
              control={control}
              name={name}
              label={t(`form.${name}`)}
              options={options[name]}
            />
          ))}
        </FieldRow>
        <DateTimeField
          control={control}
          name="at"
          label={t('form.at')}
          timeZone={getPortTimeZone(voyage, direction)}
        />
        <ErrorNotice error={saving.error} />
        {!isFailed(row.queued) && (
          <Button
            variant="link"
            label={t('withdraw.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <ButtonRow>
          <Button
            variant="muted"
            label={t(isDirty ? 'common:actions.discard' : 'common:actions.cancel')}
            onPress={onClose}
          />
          <Button
            fill
            label={t('common:actions.save')}
            loading={saving.isSubmitting}
            onPress={saving.submit}
          />
        </ButtonRow>
      </Sheet>
      {isConfirming && (
        <ConfirmSheet
          visible
          destructive
          onClose={() => setIsConfirming(false)}
          onConfirm={confirmWithdrawal}
          title={t('withdraw.title')}
          message={t('withdraw.message', { description: describeItem(row) })}
          confirmLabel={t('withdraw.confirm')}
          loading={withdrawal.isSubmitting}
          error={withdrawal.error}
        />
      )}
    </>
  );
}
