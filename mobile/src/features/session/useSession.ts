import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { Schema } from '../../core/api/types';
import type { Account, Membership } from './account';
import type { SessionActions, SessionState, SessionStore } from './sessionStore';
import type { Session } from './storedSession';

export type Permission = Schema<'Permission'>;

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionState<Selected>(selector: (state: SessionState) => Selected): Selected {
  const store = useContext(SessionContext);
  if (!store) throw new Error('useSessionState requires a SessionProvider');
  return useStore(store, selector);
}

export function useSession(): Session | null {
  return useSessionState((state) => state.session);
}

export function useSessionActions(): SessionActions {
  return useSessionState((state) => state.actions);
}

function selectMembership({ session }: SessionState): Membership | undefined {
  return session?.account.memberships.find(
    ({ organization }) => organization.id === session.organizationId,
  );
}

/** Keeps the last value, because a sheet renders once more between sign-out and its unmount. */
function useRequiredValue<Value>(value: Value | undefined, name: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  const requiredValue = value ?? lastValue;
  if (requiredValue === undefined) throw new Error(`The session has no ${name}`);
  return requiredValue;
}

export function useAccount(): Account {
  const account = useSessionState((state) => state.session?.account);
  return useRequiredValue(account, 'account');
}

export function useUser(): Schema<'UserResponse'> {
  return useAccount().user;
}

/** The user's membership of the active organization. */
export function useMembership(): Membership {
  return useRequiredValue(useSessionState(selectMembership), 'active membership');
}

export function useOrganization(): Schema<'OrganizationResponse'> {
  return useMembership().organization;
}

/** For actions on an existing record, read the record's `allowedActions` instead. */
export function usePermission(permission: Permission): boolean {
  return useSessionState(
    (state) => selectMembership(state)?.permissions.includes(permission) ?? false,
  );
}
