import type { ReactNode } from 'react';

import { Row } from './Row';

/** Buttons side by side; they wrap to separate lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <Row wrap>{children}</Row>;
}
