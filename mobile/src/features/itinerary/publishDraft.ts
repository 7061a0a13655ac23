import type { ApiMutation } from '../session';

/**
 * Resolves to the published record, or to `draft` if publishing fails. The mutation shows that
 * failure, and the form still closes, so that submitting again cannot create a second draft.
 */
export function publishDraft<Record extends { id: string }>(
  draft: Record,
  publish: ApiMutation<Record, string>,
): Promise<Record> {
  return new Promise((resolve) => {
    publish.mutate(draft.id, { onSettled: (published) => resolve(published ?? draft) });
  });
}
