import type { Schema } from './api/types';

export type PortCall = Schema<'PortCall'>;
export type StoppageReason = Schema<'StoppageReason'>;

export const PORT_CALLS = ['load', 'discharge'] as const satisfies PortCall[];

export const STOPPAGE_REASONS = [
  'weather',
  'shifting',
  'idle',
  'strike',
  'vessel_breakdown',
] as const satisfies StoppageReason[];
