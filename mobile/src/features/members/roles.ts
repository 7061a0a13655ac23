import type { Schema } from '../../core/api/types';

export const ROLES = ['admin', 'manager', 'operator', 'viewer'] as const satisfies Schema<'Role'>[];
