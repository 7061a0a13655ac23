import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { usePlatform } from '../../../platform/PlatformContext';
import { PickerField, type FieldProps } from '../../../ui/form';

/** Its value is a wall-clock time, `HH:mm`. */
export function TimeField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactNode {
  const { DateTimeDialog } = usePlatform();
  const { field } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...props} icon={Clock} text={field.value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={props.label}
          initialValue={field.value}
          onCancel={() => setIsOpen(false)}
          onPick={(time) => {
            setIsOpen(false);
            field.onChange(time);
          }}
        />
      )}
    </>
  );
}
