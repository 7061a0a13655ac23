import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isFailed } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { ConfirmSheet, Sheet } from '../../ui';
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
import { EntrySheetButtons } from '../operations/EntrySheetButtons';
import type { Voyage } from '../voyages/queries';
import { buildAmountShape } from './amountSchema';
import { getPortTimeZone } from './selection';
import { DIRECTIONS, type Tally } from './totals';
import type { TallyRow } from './useRunningTally';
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
  const { t } = useTranslation('tally');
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
        {(['holdId', 'bookingId'] as const).map((name) => (
          <SelectField
            key={name}
            control={control}
            name={name}
            label={t(`form.${name}`)}
            options={options[name]}
          />
        ))}
        <DateTimeField
          control={control}
          name="at"
          label={t('form.at')}
          timeZone={getPortTimeZone(voyage, direction)}
        />
        <EntrySheetButtons
          isDirty={isDirty}
          saving={saving}
          withdrawal={
            isFailed(row.queued)
              ? undefined
              : { label: t('withdraw.action'), onPress: () => setIsConfirming(true) }
          }
          onClose={onClose}
        />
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
