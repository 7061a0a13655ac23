import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../session';

export type Statement = Schema<'StatementResponse'>;
export type StatementAction = Schema<'StatementAction'>;
export type StatementFigures = Schema<'StatementFigures'>;
/** The actions that a sheet confirms. A reissue has its own form. */
export type SheetAction = Exclude<StatementAction, 'reissue'>;

const STATEMENT_URL = '/api/v1/bookings/{booking_id}/freight-statement';

const ACTION_URLS = {
  pay: `${STATEMENT_URL}/pay`,
  accept: `${STATEMENT_URL}/accept`,
  record_payment: `${STATEMENT_URL}/record-payment`,
  dispute: `${STATEMENT_URL}/dispute`,
  refer: `${STATEMENT_URL}/refer`,
} as const satisfies Record<SheetAction, string>;

export function useStatement(bookingId: string): ApiQuery<typeof STATEMENT_URL> {
  return useApiQuery(STATEMENT_URL, { path: { booking_id: bookingId } });
}

function useCacheStatement(): (statement: Statement) => void {
  const cache = useApiCache();
  return (statement) =>
    cache.setData(STATEMENT_URL, { path: { booking_id: statement.bookingId } }, statement);
}

export function isRemarkRequired(action: SheetAction): action is 'dispute' | 'refer' {
  return action === 'dispute' || action === 'refer';
}

/** The caller shows the mutation's `error`. */
export function useStatementAction(
  bookingId: string,
): ApiMutation<Statement, { action: SheetAction; revision: number; remark: string }> {
  return useApiMutation(
    (api, { action, revision, remark }, idempotencyKey) => {
      const options = { path: { booking_id: bookingId }, idempotencyKey };
      return isRemarkRequired(action)
        ? api.post(ACTION_URLS[action], { ...options, body: { revision, remark } })
        : api.post(ACTION_URLS[action], { ...options, body: { revision } });
    },
    { errorToast: false, onSuccess: useCacheStatement() },
  );
}

export function useReissueStatement(
  bookingId: string,
): ApiMutation<Statement, Schema<'StatementAmendmentRequest'>> {
  const path = { booking_id: bookingId };
  return useApiMutation(
    (api, body, idempotencyKey) =>
      api.post(`${STATEMENT_URL}/reissue`, { path, body, idempotencyKey }),
    { onSuccess: useCacheStatement() },
  );
}

/** Without `loadedT`, the tonnes come from the load tally. */
export function useRecalculation(
  bookingId: string,
): ApiMutation<StatementFigures, { loadedT?: number }> {
  const path = { booking_id: bookingId };
  return useApiMutation(
    (api, query) => api.get(`${STATEMENT_URL}/recalculation`, { path, query }),
    { invalidates: [] },
  );
}
