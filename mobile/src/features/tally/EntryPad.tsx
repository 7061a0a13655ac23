import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionSheet, Button, Chip, ChipRow, ErrorNotice, Row, Stack, Text } from '../../ui';
import {
  NumberField,
  TonnesField,
  useFieldSchemas,
  useFormSubmit,
  useZodForm,
} from '../../ui/form';
import type { Voyage } from '../voyages/queries';
import { buildAmountShape } from './amountSchema';
import { LoadingWarning } from './TallyWarnings';
import { sumSubtotals, type Selection } from './totals';
import type { RunningTally } from './useRunningTally';
import { useTallyActions } from './useTallyActions';
import { useTallyLabels } from './useTallyLabels';

const SELECTION_NAMES = ['direction', 'holdId', 'bookingId'] as const;
const EMPTY_AMOUNT = { tonnes: '', pieces: '' };

interface EntryPadProps {
  voyage: Voyage;
  tally: RunningTally;
  defaultSelection: Selection;
}

/** Adds an entry at the current time. The selection and the keyboard stay for the next one. */
export function EntryPad({ voyage, tally, defaultSelection }: EntryPadProps): ReactNode {
  const { t } = useTranslation('tally');
  const { options, formatAmount, getOptionLabel } = useTallyLabels(tally);
  const { saveEntry } = useTallyActions(voyage, tally);
  const [ownSelection, setOwnSelection] = useState<Selection>();
  const [pickerName, setPickerName] = useState<keyof Selection>();
  const selection = ownSelection ?? defaultSelection;

  const form = useZodForm(z.object(buildAmountShape(useFieldSchemas())), EMPTY_AMOUNT);
  const { control } = form;
  const hasAmount = useWatch({ control, name: ['tonnes', 'pieces'] }).some((text) => text.trim());
  const { submit, error } = useFormSubmit(
    form,
    (amount) => saveEntry({ ...selection, ...amount, at: new Date().toISOString() }),
    () => form.reset(EMPTY_AMOUNT),
  );
  const inputProps = {
    control,
    // A colleague's entry changes `defaultSelection`, which must not happen while typing.
    onFocus: () => setOwnSelection(selection),
    submitBehavior: 'submit',
    onSubmitEditing: hasAmount ? submit : undefined,
  } as const;
  const total = sumSubtotals(tally.subtotals, selection)[selection.direction];

  return (
    <>
      <LoadingWarning
        tally={tally}
        selection={selection}
        hasSailed={Boolean(tally.queuedSailedAt ?? voyage.sailedAt)}
      />
      <ChipRow>
        {SELECTION_NAMES.map((name) => (
          <Chip
            key={name}
            icon={ChevronDown}
            label={getOptionLabel(name, selection[name]) ?? t(`form.${name}`)}
            onPress={() => setPickerName(name)}
          />
        ))}
      </ChipRow>
      {/* Unlike a FieldRow, this never stacks, which would leave no room for the list. */}
      <Row align="flex-start">
        <Stack fill>
          <TonnesField {...inputProps} name="tonnes" label={t('form.tonnes')} />
        </Stack>
        <Stack fill>
          <NumberField {...inputProps} name="pieces" label={t('form.pieces')} isInteger />
        </Stack>
      </Row>
      <ErrorNotice error={error} />
      <Row>
        <Stack gap="none" fill>
          <Text variant="footnote">{t('runningTotal')}</Text>
          <Text variant="bodyStrong" tabular aria-live="polite" testID="running-total">
            {formatAmount(total)}
          </Text>
        </Stack>
        <Stack fill>
          <Button label={t('add')} disabled={!hasAmount} onPress={submit} />
        </Stack>
      </Row>
      {pickerName && (
        <ActionSheet
          visible
          onClose={() => setPickerName(undefined)}
          title={t(`form.${pickerName}`)}
          actions={options[pickerName].map(({ value, label, description }) => ({
            label,
            subtitle: description,
            selected: value === selection[pickerName],
            onPress: () => setOwnSelection({ ...selection, [pickerName]: value }),
          }))}
        />
      )}
    </>
  );
}
