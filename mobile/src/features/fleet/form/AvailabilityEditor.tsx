import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, Row, Section, Text } from '../../../ui';
import { DateRangeField } from '../../../ui/form';
import { PortField, type Port } from '../../ports';
import type { VesselFormControl } from './useVesselForm';

const MAX_WINDOW_COUNT = 24;
const EMPTY_WINDOW = { openPort: '', fromDate: '', toDate: '' };

interface AvailabilityEditorProps {
  control: VesselFormControl;
  /** The ports of the saved windows. */
  initialPorts: readonly Port[];
}

export function AvailabilityEditor({ control, initialPorts }: AvailabilityEditorProps): ReactNode {
  const { t } = useTranslation('fleet');
  const { fields: windows, append, remove } = useFieldArray({ control, name: 'availability' });

  return (
    <Section title={t('fields.availability')}>
      {windows.length === 0 && <Text variant="caption">{t('form.noWindows')}</Text>}
      {windows.map(({ id, openPort }, index) => {
        const name = t('form.window', { position: index + 1 });
        return (
          <Card key={id} gap="md">
            <Row justify="space-between">
              <Text variant="cardTitle">{name}</Text>
              <IconButton
                icon={Trash}
                label={t('removeItem', { ns: 'common', name })}
                onPress={() => remove(index)}
              />
            </Row>
            <PortField
              control={control}
              name={`availability.${index}.openPort`}
              label={t('form.openPort')}
              initialPort={initialPorts.find((port) => port.code === openPort)}
            />
            <DateRangeField
              control={control}
              startName={`availability.${index}.fromDate`}
              endName={`availability.${index}.toDate`}
              startLabel={t('form.fromDate')}
              endLabel={t('form.toDate')}
            />
          </Card>
        );
      })}
      {windows.length < MAX_WINDOW_COUNT && (
        <Button
          variant="muted"
          icon={Plus}
          label={t('form.addWindow')}
          onPress={() => append(EMPTY_WINDOW, { shouldFocus: false })}
        />
      )}
    </Section>
  );
}
