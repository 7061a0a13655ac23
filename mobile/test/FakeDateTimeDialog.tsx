import { TextInput } from 'react-native';

import type { DateTimeDialogProps } from '../src/platform/adapters';

export function FakeDateTimeDialog({ initialValue, onPick }: DateTimeDialogProps) {
  return <TextInput testID="date-time-input" value={initialValue} onChangeText={onPick} />;
}
