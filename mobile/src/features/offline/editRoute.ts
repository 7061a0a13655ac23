import type { QueuedEntry } from '../../core/queue/entries';
import type { RootStackParamList } from '../../navigation/routes';

type EditRoute =
  | { name: 'PositionForm'; params: RootStackParamList['PositionForm'] }
  | { name: 'VoyageOperations'; params: RootStackParamList['VoyageOperations'] };

/** Returns the screen that edits a failed entry. */
export function getEditRoute({ voyageId, item }: QueuedEntry): EditRoute {
  const params = { voyageId, failedEntryId: item.id };
  return item.kind === 'position'
    ? { name: 'PositionForm', params }
    : { name: 'VoyageOperations', params: { ...params, section: item.kind } };
}
