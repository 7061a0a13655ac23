import type { ReactNode } from 'react';

import type { Voyage } from '../voyages/queries';
import { SECTIONS } from './sections';

/** Keeps the data of every section cached for an operator, who may lose the signal at any time. */
export function SectionPrefetch({ voyage }: { voyage: Voyage }): ReactNode {
  if (!voyage.allowedActions.includes('operate')) return null;
  return Object.entries(SECTIONS).map(
    ([name, { Prefetch }]) => Prefetch && <Prefetch key={name} voyage={voyage} />,
  );
}
