import { Text } from 'react-native';

import type { SignaturePadProps } from '../src/platform/signature';

const STROKE = [0, 1, 2, 3, 4].map((index) => [20 + index * 50, 40 + (index % 2) * 60]);

export function FakeSignaturePad({ onChange }: SignaturePadProps) {
  return <Text onPress={() => onChange([STROKE])}>Draw signature</Text>;
}
