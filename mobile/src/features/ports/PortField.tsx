import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { PickerField, type FieldProps, type PickerOptions } from '../../ui/form';
import { PortPickerSheet } from './PortPickerSheet';
import { usePort, type Port } from './queries';

interface PortFieldProps<TValues extends FieldValues> extends FieldProps<TValues>, PickerOptions {
  /** The port of the form's default value, which saves a request for its name. */
  initialPort?: Port | null;
}

/** Its value is a UN/LOCODE. */
export function PortField<TValues extends FieldValues>({
  initialPort,
  ...fieldProps
}: PortFieldProps<TValues>): ReactNode {
  const { t } = useTranslation('ports');
  const format = useFormat();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isOpen, setIsOpen] = useState(false);
  const code: string = field.value;
  const knownPort = initialPort?.code === code ? initialPort : undefined;
  const { data: port = knownPort } = usePort(knownPort ? '' : code);
  const text = port
    ? t('nameWithCountry', { name: port.name, country: format.country(port.country) })
    : code;
  return (
    <>
      <PickerField
        placeholder={t('placeholder')}
        {...fieldProps}
        text={text}
        onPress={() => setIsOpen(true)}
      />
      <PortPickerSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        selectedCode={code}
        onSelect={(selectedPort) => field.onChange(selectedPort.code)}
      />
    </>
  );
}
