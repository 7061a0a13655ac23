import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { Section, Stack } from '../../../ui';
import {
  ChoiceChipsField,
  FieldRow,
  NumberField,
  SelectField,
  SwitchField,
  TonnesField,
} from '../../../ui/form';
import { WEEKDAYS } from './definitions';
import { HolidaysField } from './HolidaysField';
import type { TermsControl } from './termsForm';
import { TimeField } from './TimeField';

interface PortFieldsProps {
  control: TermsControl;
  portCall: Schema<'PortCall'>;
}

export function AllowanceField({ control, portCall }: PortFieldsProps): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'form' });
  const unit = useWatch({ control, name: `${portCall}.allowance.unit` });
  const Field = unit === 'rate' ? TonnesField : NumberField;
  return (
    <Field
      control={control}
      name={`${portCall}.allowance.value`}
      label={t(`allowances.${portCall}.${unit}`)}
      unit={t(`units.${unit}`)}
    />
  );
}

function CommencementFields({ control, portCall }: PortFieldsProps): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'form' });
  const rule = useWatch({ control, name: `${portCall}.notice.rule` });
  return (
    <>
      <ChoiceChipsField
        control={control}
        name={`${portCall}.notice.rule`}
        label={t('commencement')}
        options={(['turn_time', 'noon_rule'] as const).map((value) => ({
          value,
          label: t(`commencements.${value}`),
        }))}
      />
      {rule === 'turn_time' ? (
        <NumberField
          control={control}
          name={`${portCall}.notice.hours`}
          label={t('turnTime')}
          unit={t('units.hours')}
        />
      ) : (
        <TimeField
          control={control}
          name={`${portCall}.nextDayStart`}
          label={t('nextDayStart')}
          hint={t('nextDayStartHint')}
        />
      )}
      <SwitchField
        control={control}
        name={`${portCall}.unlessSoonerCommenced`}
        label={t('unlessSoonerCommenced')}
        hint={t('unlessSoonerCommencedHint')}
      />
    </>
  );
}

function WindowFields({ control, portCall }: PortFieldsProps): ReactNode {
  const { t } = useTranslation('laytime');
  const isEnabled = useWatch({ control, name: `${portCall}.window.isEnabled` });
  const weekdays = WEEKDAYS.map((value) => ({ value, label: t(`terms.weekdays.${value}`) }));
  return (
    <>
      <SwitchField
        control={control}
        name={`${portCall}.window.isEnabled`}
        label={t('form.hasWindow')}
        hint={t('form.hasWindowHint')}
      />
      {isEnabled &&
        (['start', 'end'] as const).map((bound) => (
          <FieldRow key={bound}>
            <SelectField
              control={control}
              name={`${portCall}.window.${bound}.day`}
              label={t(`form.${bound}Day`)}
              options={weekdays}
            />
            <TimeField
              control={control}
              name={`${portCall}.window.${bound}.time`}
              label={t(`form.${bound}Time`)}
            />
          </FieldRow>
        ))}
    </>
  );
}

export function PortTermsFields(props: PortFieldsProps): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'form' });
  const { control, portCall } = props;
  return (
    <Section title={t(`ports.${portCall}`)}>
      <Stack gap="lg">
        <ChoiceChipsField
          control={control}
          name={`${portCall}.allowance.unit`}
          label={t('allowanceUnit')}
          options={(['rate', 'hours'] as const).map((value) => ({
            value,
            label: t(`allowanceUnits.${value}`),
          }))}
        />
        <AllowanceField {...props} />
        <CommencementFields {...props} />
        <WindowFields {...props} />
        <HolidaysField {...props} />
        <SwitchField
          control={control}
          name={`${portCall}.unlessUsed`}
          label={t('unlessUsed')}
          hint={t('unlessUsedHint')}
        />
      </Stack>
    </Section>
  );
}
