import Big from 'big.js';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { Button, IconButton, ProgressBar, Row, Section, Stack, Text } from '../../../ui';
import { FieldMessage, TonnesField, useFieldSchemas, useParsedValue } from '../../../ui/form';
import type { VesselFormControl } from './useVesselForm';

const MAX_HOLD_COUNT = 50;
/** These align a button with the input below a field's label. */
const LABEL_HEIGHT = 20;
const LABEL_GAP = 7;

function HoldTotal({ control }: { control: VesselFormControl }): ReactNode {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const tonnesSchema = useFieldSchemas().tonnes();
  const dwt = useParsedValue(control, 'dwt', tonnesSchema);
  const totalT = useWatch({ control, name: 'holds' }).reduce(
    (sum, hold) => sum.plus(tonnesSchema.safeParse(hold.capacityT).data ?? 0),
    new Big(0),
  );
  if (dwt === undefined) return null;

  const total = format.tonnes(totalT);
  if (totalT.gt(dwt)) return <FieldMessage error={t('form.holdsExceedDwt', { total })} />;
  return (
    <ProgressBar
      label={t('fields.holds')}
      fraction={totalT.toNumber() / dwt}
      startCaption={t('form.holdTotal', { total })}
      endCaption={t('dwtValue', { value: format.number(dwt) })}
    />
  );
}

export function HoldsEditor({ control }: { control: VesselFormControl }): ReactNode {
  const { t } = useTranslation('fleet');
  const { fontScale } = useWindowDimensions();
  const { fields: holds, insert, remove } = useFieldArray({ control, name: 'holds' });

  /** Takes the lowest free number, since renumbering would move stowage to another hold. */
  function addHold(): void {
    const gapIndex = holds.findIndex((hold, index) => hold.number !== index + 1);
    const index = gapIndex === -1 ? holds.length : gapIndex;
    const focusName = `holds.${index}.capacityT`;
    insert(index, { number: index + 1, capacityT: '' }, { focusName });
  }

  return (
    <Section title={t('fields.holds')}>
      {holds.map(({ id, number }, index) => (
        <Row key={id} align="flex-start">
          <Stack fill>
            <TonnesField
              control={control}
              name={`holds.${index}.capacityT`}
              label={t('hold', { number })}
            />
          </Stack>
          <Stack style={{ paddingTop: LABEL_HEIGHT * fontScale + LABEL_GAP }}>
            <IconButton
              icon={Trash}
              label={t('removeItem', { ns: 'common', name: t('hold', { number }) })}
              onPress={() => remove(index)}
            />
          </Stack>
        </Row>
      ))}
      {holds.length > 0 ? (
        <HoldTotal control={control} />
      ) : (
        <Text variant="caption">{t('form.noHolds')}</Text>
      )}
      {holds.length < MAX_HOLD_COUNT && (
        <Button variant="muted" icon={Plus} label={t('form.addHold')} onPress={addHold} />
      )}
    </Section>
  );
}
