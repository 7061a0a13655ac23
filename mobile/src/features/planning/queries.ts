import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../session';

const PLAN_URL = '/api/v1/voyages/{voyage_id}/plan';

export type Plan = Schema<'PlanResponse'>;
export type Bunkers = Schema<'PlanBunkersResponse'>;

export function usePlan(voyageId: string): ApiQuery<typeof PLAN_URL> {
  return useApiQuery(PLAN_URL, { path: { voyage_id: voyageId } });
}

export function useSavePlan(voyageId: string): ApiMutation<Plan, Schema<'PlanRequest'>> {
  const cache = useApiCache();
  const path = { voyage_id: voyageId };
  return useApiMutation((api, body) => api.put(PLAN_URL, { path, body }), {
    onSuccess: (plan) => cache.setData(PLAN_URL, { path }, plan),
  });
}
