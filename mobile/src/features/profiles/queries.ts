import { useApiQuery, type ApiQuery } from '../session';

export function useOrganizationProfile(
  organizationId: string,
): ApiQuery<'/api/v1/organizations/{org_id}/profile'> {
  return useApiQuery('/api/v1/organizations/{org_id}/profile', {
    path: { org_id: organizationId },
  });
}
