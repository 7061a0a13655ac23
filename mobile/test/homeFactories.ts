import type { Home, HomeAction } from '../src/features/home/queries';

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    openBookingCount: 0,
    activeVoyageCount: 0,
    unreadCount: 0,
    balance: '0.00',
    currency: 'USD',
    hasVessel: true,
    hasVoyage: true,
    hasCargoOrder: true,
    hasTeammate: true,
    voyages: [],
    actions: [],
    ...overrides,
  };
}

export function buildHomeAction(overrides: Partial<HomeAction> = {}): HomeAction {
  return {
    kind: 'confirm_booking',
    recordId: 'record-1',
    vesselName: 'Baltic Heron',
    counterpartyName: 'Heron Bulk Lines',
    quantityT: 12000,
    amount: '37800.00',
    currency: 'USD',
    dueAt: null,
    ...overrides,
  };
}
