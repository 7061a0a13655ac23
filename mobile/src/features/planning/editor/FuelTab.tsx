import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceChipsField,
  CurrencyField,
  FieldRow,
  MoneyField,
  NumberField,
  TonnesField,
} from '../../../ui/form';
import { FUEL_TYPES } from '../estimates';
import { FuelCard, ShortageNotice } from '../FuelFigures';
import { useLiveEstimates, type PlanControl } from './usePlanForm';

function LiveFuelFigures({ control }: { control: PlanControl }): ReactNode {
  const { fuel, currency } = useLiveEstimates(control);
  return (
    <>
      <ShortageNotice estimate={fuel} />
      <FuelCard estimate={fuel} currency={currency} />
    </>
  );
}

export function FuelTab({ control }: { control: PlanControl }): ReactNode {
  const { t } = useTranslation('planning');
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FieldRow>
        <NumberField control={control} name="speedKn" label={t('speed')} unit={t('form.knots')} />
        <TonnesField control={control} name="fuelTPerDay" label={t('form.fuelPerDay')} />
      </FieldRow>
      <ChoiceChipsField
        control={control}
        name="fuelType"
        label={t('form.fuelType')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuelTypes.${value}`) }))}
      />
      <TonnesField
        control={control}
        name="bunkerOnBoardT"
        label={t('form.bunkerOnBoard')}
        hint={t('form.bunkerHint')}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="bunkerPricePerT"
          label={t('form.price')}
          currency={currency}
          isRate
        />
        <CurrencyField control={control} name="currency" label={t('form.currency')} />
      </FieldRow>
      <LiveFuelFigures control={control} />
    </>
  );
}
