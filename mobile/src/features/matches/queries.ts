import type { Schema } from '../../core/api/types';
import type { RootStackParamList } from '../../navigation/routes';
import { useApiQuery, type ApiQuery } from '../session';

export type Match = Schema<'MatchResponse'>;
/** The organization's own record for which matches are found. */
export type MatchSubject = RootStackParamList['Matches'];

type MatchesPath =
  | '/api/v1/cargo-orders/{cargo_order_id}/matches'
  | '/api/v1/voyages/{voyage_id}/matches'
  | '/api/v1/vessels/{vessel_id}/matches';

export function getMatchedKind(subject: MatchSubject): 'ships' | 'cargo' {
  return 'cargoOrderId' in subject ? 'ships' : 'cargo';
}

function getMatchesRequest(subject: MatchSubject) {
  if ('cargoOrderId' in subject) {
    return [
      '/api/v1/cargo-orders/{cargo_order_id}/matches',
      { path: { cargo_order_id: subject.cargoOrderId } },
    ] as const;
  }
  return 'voyageId' in subject
    ? (['/api/v1/voyages/{voyage_id}/matches', { path: { voyage_id: subject.voyageId } }] as const)
    : (['/api/v1/vessels/{vessel_id}/matches', { path: { vessel_id: subject.vesselId } }] as const);
}

export function useMatches(subject: MatchSubject): ApiQuery<MatchesPath> {
  const [url, options] = getMatchesRequest(subject);
  return useApiQuery(url, options);
}
