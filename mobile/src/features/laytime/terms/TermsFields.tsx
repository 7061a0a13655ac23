import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MONEY_DECIMALS } from '../../../core/money';
import { PORT_CALLS, STOPPAGE_REASONS } from '../../../core/portCall';
import { Button, Chip, ChipRow, Row, Section, Stack } from '../../../ui';
import { ChoiceChipsField, FieldFrame, FieldRow, NumberField, SwitchField } from '../../../ui/form';
import { DESPATCH_BASES, findPreset, PRESET_WINDOWS, PRESETS, type Preset } from './definitions';
import { AllowanceField, PortTermsFields } from './PortTermsFields';
import { buildWindow, getWindowValues, type TermsControl, type TermsForm } from './termsForm';

/** Sets the excepted window of both ports. No chip is selected while they match no one preset. */
function PresetChips({ form }: { form: TermsForm }): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'form' });
  const windows = useWatch({ control: form.control, name: ['load.window', 'discharge.window'] });
  const [loadPreset, dischargePreset] = windows.map((values) => findPreset(buildWindow(values)));
  const selectedPreset = loadPreset === dischargePreset ? loadPreset : undefined;

  function applyPreset(preset: Preset): void {
    for (const portCall of PORT_CALLS) {
      form.setValue(`${portCall}.window`, getWindowValues(PRESET_WINDOWS[preset]), {
        shouldValidate: true,
      });
    }
  }

  return (
    <FieldFrame label={t('preset')} hint={t(`presets.${selectedPreset ?? 'custom'}`)}>
      <ChipRow wrap>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            selected={preset === selectedPreset}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

function AdvancedFields({ control }: { control: TermsControl }): ReactNode {
  const { t } = useTranslation('laytime');
  return (
    <>
      <ChoiceChipsField
        control={control}
        name="despatchBasis"
        label={t('form.despatchBasis')}
        options={DESPATCH_BASES.map((value) => ({ value, label: t(`terms.bases.${value}`) }))}
      />
      <SwitchField
        control={control}
        name="isReversible"
        label={t('form.reversible')}
        hint={t('form.reversibleHint')}
      />
      {PORT_CALLS.map((portCall) => (
        <PortTermsFields key={portCall} control={control} portCall={portCall} />
      ))}
      <Section title={t('form.stoppages')}>
        <Stack gap="lg">
          {STOPPAGE_REASONS.map((reason, index) => (
            <FieldRow key={reason}>
              {(['laytimePct', 'demurragePct'] as const).map((name) => (
                <NumberField
                  key={name}
                  control={control}
                  name={`stoppages.${index}.${name}`}
                  label={t(`form.${name}`, { reason: t(`form.reasons.${reason}`) })}
                  unit="%"
                />
              ))}
            </FieldRow>
          ))}
        </Stack>
      </Section>
    </>
  );
}

interface TermsFieldsProps {
  form: TermsForm;
  currency: string;
  isExpanded: boolean;
  onExpand: () => void;
}

export function TermsFields({ form, currency, isExpanded, onExpand }: TermsFieldsProps): ReactNode {
  const { t } = useTranslation('laytime');
  const { control } = form;
  return (
    <Stack gap="lg">
      <PresetChips form={form} />
      {!isExpanded && (
        <FieldRow>
          {PORT_CALLS.map((portCall) => (
            <AllowanceField key={portCall} control={control} portCall={portCall} />
          ))}
        </FieldRow>
      )}
      {(['demurrage', 'despatch'] as const).map((name) => (
        <NumberField
          key={name}
          control={control}
          name={`${name}PerDay`}
          label={t(`terms.${name}`)}
          placeholder={name === 'despatch' ? t('form.optional') : undefined}
          unit={t('form.units.perDay', { currency })}
          minDecimals={MONEY_DECIMALS}
        />
      ))}
      {isExpanded ? (
        <AdvancedFields control={control} />
      ) : (
        <Row>
          <Button compact variant="muted" icon={Plus} label={t('form.more')} onPress={onExpand} />
        </Row>
      )}
    </Stack>
  );
}
