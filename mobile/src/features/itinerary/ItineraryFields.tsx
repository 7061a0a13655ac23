import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../ui';
import { DateRangeField, TextField, type FieldProps } from '../../ui/form';
import { PortField } from '../ports';
import { getToday, type Itinerary, type ItineraryValues } from './itineraryForm';

interface ItineraryFieldsProps<TValues extends ItineraryValues> {
  control: FieldProps<TValues>['control'];
  /** The record that gave the form its default values. */
  source?: Itinerary;
  arePortsFixed?: boolean;
}

export function ItineraryFields<TValues extends ItineraryValues>({
  control,
  source,
  arePortsFixed,
}: ItineraryFieldsProps<TValues>): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'itinerary' });
  const [hasTerminals, setHasTerminals] = useState(
    Boolean(source?.loadTerminal ?? source?.dischargeTerminal),
  );
  // TypeScript cannot derive the paths of a type parameter from its constraint.
  const getPath = (name: keyof ItineraryValues) => name as Path<TValues>;

  return (
    <>
      {(['load', 'discharge'] as const).map((call) => (
        <PortField
          key={call}
          control={control}
          name={getPath(`${call}Port`)}
          label={t(`${call}Port`)}
          initialPort={source?.[`${call}PortDetails`]}
          disabled={arePortsFixed}
        />
      ))}
      {hasTerminals ? (
        (['loadTerminal', 'dischargeTerminal'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={getPath(name)}
            label={t(name)}
            placeholder={t('optional')}
          />
        ))
      ) : (
        <Row>
          <Button
            compact
            variant="muted"
            icon={Plus}
            label={t('addTerminals')}
            onPress={() => setHasTerminals(true)}
          />
        </Row>
      )}
      <DateRangeField
        control={control}
        startName={getPath('laycanStart')}
        endName={getPath('laycanEnd')}
        startLabel={t('laycanStart')}
        endLabel={t('laycanEnd')}
        minimumDate={getToday()}
      />
    </>
  );
}
