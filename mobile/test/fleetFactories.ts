import type { Vessel } from '../src/features/fleet';

/** A vessel of the default session's organization, as its admin sees it. */
export function buildVessel(overrides: Partial<Vessel> = {}): Vessel {
  return {
    id: 'vessel-1',
    orgId: 'org-1',
    organization: {
      id: 'org-1',
      name: 'Heron Bulk Lines',
      type: 'owner',
      country: 'GR',
      isVerified: true,
    },
    name: 'Baltic Heron',
    imo: '9074729',
    type: 'bulk',
    dwt: 38200,
    loa: 180,
    beam: 30,
    draft: 10.5,
    builtYear: 1995,
    flag: 'MT',
    listed: false,
    isArchived: false,
    holds: [{ id: 'hold-1', number: 1, capacityT: 38200 }],
    availability: [],
    allowedActions: ['edit', 'offer', 'plan_voyage', 'archive'],
    ...overrides,
  };
}
