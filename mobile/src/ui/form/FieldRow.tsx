import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '../Row';
import { Stack } from '../Stack';

const MAX_FONT_SCALE = 1.4;

/** Lays out two or three fields in equal columns, or stacks them when the user's text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_FONT_SCALE) return <Stack gap="lg">{children}</Stack>;
  return (
    <Row align="flex-start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <Stack key={field.key} fill>
            {field}
          </Stack>
        ))}
    </Row>
  );
}
