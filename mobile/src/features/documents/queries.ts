import { useQueryClient } from '@tanstack/react-query';

import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

export const DOCUMENTS_URL = '/api/v1/documents';
const SUMMARY_URL = '/api/v1/documents/summary';
const DOCUMENT_URL = '/api/v1/documents/{document_id}';
const SHARES_URL = '/api/v1/documents/{document_id}/shares';
const SHARE_URL = '/api/v1/documents/{document_id}/shares/{booking_id}';
const LINKS_URL = '/api/v1/documents/{document_id}/share-links';

export type StoredDocument = Schema<'DocumentResponse'>;
/** The record that documents are attached to. */
export type DocumentScope = Pick<StoredDocument, 'entityType' | 'entityId'>;

/** Without a `scope`, lists every document that the organization owns or has received. */
export function useDocuments(
  scope?: DocumentScope,
  filters: { query?: string; tag?: string } = {},
): PagedQuery<typeof DOCUMENTS_URL> {
  return usePagedQuery(DOCUMENTS_URL, { query: { ...scope, ...filters }, keepPreviousData: true });
}

export function useDocumentSummary(scope?: DocumentScope): ApiQuery<typeof SUMMARY_URL> {
  return useApiQuery(SUMMARY_URL, { query: { ...scope } });
}

export function useDocument(documentId: string): ApiQuery<typeof DOCUMENT_URL> {
  return useApiQuery(DOCUMENT_URL, { path: { document_id: documentId } });
}

export function useUpdateDocument(
  documentId: string,
): ApiMutation<StoredDocument, Schema<'DocumentPatch'>> {
  const cache = useApiCache();
  const path = { document_id: documentId };
  return useApiMutation((api, body) => api.patch(DOCUMENT_URL, { path, body }), {
    invalidates: [DOCUMENTS_URL],
    onSuccess: (document) => cache.setData(DOCUMENT_URL, { path }, document),
  });
}

export function useDeleteDocument(documentId: string): ApiMutation<unknown> {
  const queryClient = useQueryClient();
  return useApiMutation((api) => api.delete(DOCUMENT_URL, { path: { document_id: documentId } }), {
    // The deleted document's own query is not refetched, because it would answer 404.
    invalidates: [SUMMARY_URL],
    onSuccess: () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.includes(DOCUMENTS_URL),
      }),
    errorToast: false,
  });
}

export function useShares(documentId: string): PagedQuery<typeof SHARES_URL> {
  return usePagedQuery(SHARES_URL, { path: { document_id: documentId } });
}

export function useSetShare(documentId: string, bookingId: string): ApiMutation<unknown, boolean> {
  const path = { document_id: documentId, booking_id: bookingId };
  return useApiMutation(
    (api, isShared) => (isShared ? api.put(SHARE_URL, { path }) : api.delete(SHARE_URL, { path })),
    { invalidates: [DOCUMENTS_URL] },
  );
}

export function useShareLinks(documentId: string): PagedQuery<typeof LINKS_URL> {
  return usePagedQuery(LINKS_URL, { path: { document_id: documentId } });
}

export function useCreateShareLink(
  documentId: string,
): ApiMutation<Schema<'CreatedShareLinkResponse'>, Schema<'ShareLinkRequest'>> {
  return useApiMutation(
    (api, body) => api.post(LINKS_URL, { path: { document_id: documentId }, body }),
    { invalidates: [LINKS_URL] },
  );
}

export function useRevokeShareLink(linkId: string): ApiMutation<unknown> {
  return useApiMutation(
    (api) => api.delete('/api/v1/share-links/{link_id}', { path: { link_id: linkId } }),
    { invalidates: [LINKS_URL], errorToast: false },
  );
}
