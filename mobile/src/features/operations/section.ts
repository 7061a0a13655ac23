import type { ComponentType, ReactNode } from 'react';

import type { Schema } from '../../core/api/types';

export interface SectionProps {
  voyage: Schema<'VoyageResponse'>;
  /** Pass it to the section's `Screen`, which then also shows the section chips. */
  header: ReactNode;
  /** A rejected entry whose form should open. */
  failedEntryId?: string;
}

export interface OperationsSection {
  /** Renders a whole `Screen`, with its own body and footer. */
  Content: ComponentType<SectionProps>;
  /** Runs the queries that `Content` needs and renders nothing, so that they are cached offline. */
  Prefetch?: ComponentType<Pick<SectionProps, 'voyage'>>;
}
