import { useOrganization } from '../session';

export function useIsCarrier(): boolean {
  const { type } = useOrganization();
  return type === 'owner' || type === 'operator';
}
