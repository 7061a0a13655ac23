import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STOPPAGE_REASONS } from '../../core/portCall';
import { isFailed } from '../../core/queue/entries';
import { usePlatform } from '../../platform/PlatformContext';
import { Sheet } from '../../ui';
import { ChoiceChipsField, DateTimeField, TextField, useFormSubmit } from '../../ui/form';
import { EntrySheetButtons } from '../operations/EntrySheetButtons';
import { SailingConfirmation, WithdrawalConfirmation } from './Confirmations';
import { isDeparture } from './rows';
import { listEventTypes } from './sequence';
import { useEventActions } from './useEventActions';
import { useEventForm, type EventTarget } from './useEventForm';
import type { Statement } from './useStatements';
import { EventWarnings } from './Warnings';

interface EventSheetProps {
  statement: Statement;
  target: EventTarget;
  onClose: () => void;
}

/** Adds, edits, corrects or withdraws one event. Open while it is mounted. */
export function EventSheet({ statement, target, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('sof');
  const { haptics } = usePlatform();
  const { portCall, port, events, signOff, departure } = statement;
  const { row } = target;
  const form = useEventForm(statement, target);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const type = useWatch({ control, name: 'type' });
  const { saveEvent, withdrawEvent } = useEventActions(statement);
  const [confirmation, setConfirmation] = useState<'sailing' | 'withdrawal' | null>(null);

  function handleSaved(): void {
    haptics.playSuccess();
    onClose();
  }

  const saving = useFormSubmit(form, (values) => saveEvent(values, row), handleSaved);
  const withdrawal = useFormSubmit(
    form,
    ({ remark }) => row && withdrawEvent(row, remark),
    handleSaved,
  );
  const openConfirmation = (name: typeof confirmation): void =>
    void form.handleSubmit(() => setConfirmation(name))();
  const startsVoyage = portCall === 'load' && type === 'sailed' && !departure;
  const canWithdraw = row && !isFailed(row.queued) && !isDeparture(row);

  return (
    <>
      <Sheet
        visible
        onClose={onClose}
        dismissible={!isDirty}
        title={
          target.canChooseType
            ? t(signOff ? 'addCorrection' : 'addEvent')
            : t(`types.${target.type}`)
        }
        subtitle={signOff ? t('form.correctionAt', { port: port.name }) : port.name}
      >
        {target.canChooseType && (
          <ChoiceChipsField
            control={control}
            name="type"
            label={t('form.type')}
            options={listEventTypes(portCall, events).map((value) => ({
              value,
              label: t(`types.${value}`),
            }))}
          />
        )}
        {type === 'stoppage_start' && (
          <ChoiceChipsField
            control={control}
            name="reason"
            label={t('form.reason')}
            options={STOPPAGE_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
          />
        )}
        <DateTimeField control={control} name="at" label={t('form.at')} timeZone={port.timeZone} />
        <TextField
          control={control}
          name="remark"
          label={t(signOff || type === 'other' ? 'form.remark' : 'form.optionalRemark')}
          hint={signOff ? t('form.correctionHint') : undefined}
          multiline
        />
        <EventWarnings statement={statement} target={target} control={control} />
        <EntrySheetButtons
          isDirty={isDirty}
          saving={startsVoyage ? { ...saving, submit: () => openConfirmation('sailing') } : saving}
          withdrawal={
            canWithdraw
              ? { label: t('withdraw.action'), onPress: () => openConfirmation('withdrawal') }
              : undefined
          }
          onClose={onClose}
        />
      </Sheet>
      {confirmation === 'sailing' && (
        <SailingConfirmation
          statement={statement}
          submission={saving}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'withdrawal' && (
        <WithdrawalConfirmation
          statement={statement}
          submission={withdrawal}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
