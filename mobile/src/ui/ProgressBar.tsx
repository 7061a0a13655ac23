import type { ReactNode } from 'react';

import { CapacityBar, type BarSegment, type CapacityBarProps } from './CapacityBar';

type ProgressBarProps = BarSegment & Omit<CapacityBarProps, 'segments'>;

export function ProgressBar({ fraction, tone, color, ...barProps }: ProgressBarProps): ReactNode {
  return <CapacityBar {...barProps} segments={[{ fraction, tone, color }]} />;
}
