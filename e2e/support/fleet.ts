import type { Schema } from '../../mobile/src/core/api/types';
import type { Member } from './actors';

export function createVessel(
  owner: Member,
  overrides: Partial<Schema<'VesselRequest'>> = {},
): Promise<Schema<'VesselResponse'>> {
  return owner.api.post('/api/v1/vessels', {
    body: { name: 'Baltic Heron', imo: '9074729', type: 'bulk', dwt: 38200, ...overrides },
  });
}
