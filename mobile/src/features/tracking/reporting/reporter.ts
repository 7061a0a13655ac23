/** Background position reporting. It uses no React, because the system can run it without a UI. */
import { createApiClient, type ApiClient } from '../../../core/api/client';
import { ApiError, NetworkError } from '../../../core/api/errors';
import { getEntryQueue } from '../../../core/queue/entryQueue';
import { syncQueue } from '../../../core/queue/syncQueue';
import { createSerialExecutor } from '../../../core/serialExecutor';
import { i18n } from '../../../i18n';
import type { PlatformAdapters } from '../../../platform/adapters';
import { REPORT_INTERVAL_MS, type LocationFix } from '../../../platform/location';
import { loadSession, type Session } from '../../session/storedSession';
import { loadAssignment, saveAssignment, type Assignment } from './assignment';

export const DEVICE_URL = '/api/v1/voyages/{voyage_id}/reporting-device';

/** Android's timer is inexact, and dropping an early fix would double the interval. */
const INTERVAL_TOLERANCE_MS = 60_000;
const ACCESS_LOST_STATUSES = [401, 403, 404];

/** Guards the stored assignment. No request runs inside it, so that stopping never waits. */
const runSerially = createSerialExecutor();

function createClient(
  { apiUrl }: PlatformAdapters,
  session: Session,
  organizationId: string,
): ApiClient {
  const { token, account } = session;
  return createApiClient({
    baseUrl: apiUrl,
    language: account.user.language,
    token,
    organizationId,
  });
}

function startUpdates({ location }: PlatformAdapters, { vesselName }: Assignment): Promise<void> {
  return location.startUpdates({
    title: i18n.t('reporting.noticeTitle', { ns: 'tracking', vessel: vesselName }),
    body: i18n.t('reporting.noticeBody', { ns: 'tracking' }),
  });
}

/** Without an answer from the server, the phone keeps reporting into its queue. */
async function isStillAssigned(
  api: ApiClient,
  { voyageId, deviceId }: Assignment,
): Promise<boolean> {
  try {
    const device = await api.get(DEVICE_URL, {
      path: { voyage_id: voyageId },
      query: { deviceId },
    });
    return device.isThisDevice;
  } catch (error) {
    if (error instanceof NetworkError) return true;
    if (error instanceof ApiError) return !ACCESS_LOST_STATUSES.includes(error.status);
    throw error;
  }
}

/** Runs `operation` unless `assignment` has ended or been replaced. Resolves to whether it ran. */
function runIfCurrent(
  { storage }: PlatformAdapters,
  assignment: Assignment | null,
  operation: () => Promise<void>,
): Promise<boolean> {
  return runSerially(async () => {
    const isCurrent = (await loadAssignment(storage))?.deviceId === assignment?.deviceId;
    if (isCurrent) await operation();
    return isCurrent;
  });
}

export async function stopReporting(
  adapters: PlatformAdapters,
  assignment: Assignment | null,
): Promise<void> {
  await runIfCurrent(adapters, assignment, async () => {
    await saveAssignment(adapters.storage, null);
    await adapters.location.stopUpdates();
  });
}

export function startReporting(adapters: PlatformAdapters, assignment: Assignment): Promise<void> {
  return runSerially(async () => {
    await startUpdates(adapters, assignment);
    await saveAssignment(adapters.storage, assignment);
  });
}

/** Resolves to the session that may report for `assignment`. If there is none, reporting stops. */
async function authorizeReporting(
  adapters: PlatformAdapters,
  assignment: Assignment,
): Promise<Session | null> {
  const session = await loadSession(adapters);
  const isAllowed =
    session?.account.user.id === assignment.userId &&
    session.account.user.isSharingLocation &&
    (await adapters.location.getPermission()) === 'granted' &&
    (await isStillAssigned(createClient(adapters, session, assignment.organizationId), assignment));
  if (!isAllowed) await stopReporting(adapters, assignment);
  return isAllowed ? session : null;
}

/** Stops reporting if one of its conditions has ended. */
export async function verifyReporting(adapters: PlatformAdapters): Promise<void> {
  const assignment = await runSerially(() => loadAssignment(adapters.storage));
  if (assignment) await authorizeReporting(adapters, assignment);
}

/** Restarts the updates that a reboot has ended. Android allows it only in the foreground. */
export function resumeReporting(adapters: PlatformAdapters): Promise<void> {
  return runSerially(async () => {
    const assignment = await loadAssignment(adapters.storage);
    if (assignment && (await adapters.location.getPermission()) === 'granted')
      await startUpdates(adapters, assignment);
  });
}

/** Queues and sends at most one fix per interval. */
export async function reportFix(
  adapters: PlatformAdapters,
  { timestamp, ...fix }: LocationFix,
): Promise<void> {
  const { assignment, isDue } = await runSerially(async () => {
    const stored = await loadAssignment(adapters.storage);
    // The absolute difference survives a clock that was set back.
    const elapsedMs = Math.abs(timestamp - (stored?.lastReportTime ?? 0));
    const hasElapsed = elapsedMs >= REPORT_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
    if (stored && hasElapsed)
      await saveAssignment(adapters.storage, { ...stored, lastReportTime: timestamp });
    return { assignment: stored, isDue: hasElapsed };
  });
  if (!assignment) return stopReporting(adapters, null);
  const session = isDue ? await authorizeReporting(adapters, assignment) : null;
  if (!session) return;

  const queue = getEntryQueue(adapters.storage, assignment.userId);
  const reportedAt = new Date(timestamp).toISOString();
  await runIfCurrent(adapters, assignment, () =>
    queue.enqueue({
      organizationId: assignment.organizationId,
      voyageId: assignment.voyageId,
      item: { id: adapters.createId(), kind: 'position', source: 'device', reportedAt, ...fix },
      label: i18n.t('reporting.entryLabel', { ns: 'tracking', vessel: assignment.vesselName }),
    }),
  );
  await syncQueue(queue, {
    createClient: (organizationId) => createClient(adapters, session, organizationId),
  });
}
