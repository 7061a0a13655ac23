import { isCarrier, type Membership } from '../session';
import type { Home } from './queries';

const PERMISSIONS = {
  verify: 'administer',
  vessel: 'trade',
  voyage: 'trade',
  cargo: 'trade',
  invite: 'administer',
} as const;

export interface FirstStep {
  name: keyof typeof PERMISSIONS;
  isDone: boolean;
}

/** Returns the steps that the role can take, or none once they are done. Inviting is optional. */
export function listFirstSteps(home: Home, { organization, permissions }: Membership): FirstStep[] {
  const isVerified = organization.verificationStatus === 'verified';
  const canPublishVoyage = isCarrier(organization) && isVerified && home.hasVessel;
  const allSteps: FirstStep[] = [
    { name: 'verify', isDone: isVerified },
    isCarrier(organization)
      ? { name: 'vessel', isDone: home.hasVessel }
      : { name: 'cargo', isDone: home.hasCargoOrder },
    ...(canPublishVoyage ? [{ name: 'voyage', isDone: home.hasVoyage } as const] : []),
    { name: 'invite', isDone: home.hasTeammate },
  ];
  const steps = allSteps.filter(({ name }) => permissions.includes(PERMISSIONS[name]));
  return steps.every(({ name, isDone }) => isDone || name === 'invite') ? [] : steps;
}
