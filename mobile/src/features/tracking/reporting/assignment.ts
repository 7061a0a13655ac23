import { create } from 'zustand';

import type { KeyValueStorage } from '../../../core/storage';

const STORAGE_KEY = 'positionReporting';

/** The voyage for which this phone reports. */
export interface Assignment {
  userId: string;
  organizationId: string;
  voyageId: string;
  vesselName: string;
  /** Identifies this phone to the server, for this assignment only. */
  deviceId: string;
  lastReportTime: number;
}

/** Mirrors the stored assignment for screens. */
export const useAssignmentStore = create<{ assignment: Assignment | null }>(() => ({
  assignment: null,
}));

export async function loadAssignment(storage: KeyValueStorage): Promise<Assignment | null> {
  const json = await storage.getItem(STORAGE_KEY);
  const assignment = json === null ? null : (JSON.parse(json) as Assignment);
  useAssignmentStore.setState({ assignment });
  return assignment;
}

export async function saveAssignment(
  storage: KeyValueStorage,
  assignment: Assignment | null,
): Promise<void> {
  await (assignment
    ? storage.setItem(STORAGE_KEY, JSON.stringify(assignment))
    : storage.removeItem(STORAGE_KEY));
  useAssignmentStore.setState({ assignment });
}
