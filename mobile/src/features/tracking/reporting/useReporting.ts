import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationPermission } from '../../../platform/location';
import { usePlatform } from '../../../platform/PlatformContext';
import { showToast } from '../../../ui';
import {
  useApiMutation,
  useApiQuery,
  useIsForeground,
  useOrganization,
  useSessionActions,
  useUser,
  type ApiMutation,
} from '../../session';
import type { TrackedVoyage } from '../queries';
import { useAssignmentStore } from './assignment';
import { DEVICE_URL, startReporting, stopReporting } from './reporter';

interface Reporting {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  isReporting: boolean;
  /** The user of another phone that reports for the voyage. */
  otherReporterName: string | null;
  start: ApiMutation<void, void>;
  stop: () => void;
}

export function useReporting({ id: voyageId, vessel }: TrackedVoyage): Reporting {
  const { t } = useTranslation('tracking');
  const adapters = usePlatform();
  const user = useUser();
  const organizationId = useOrganization().id;
  const { setUser } = useSessionActions();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<LocationPermission>();
  const assignment = useAssignmentStore((state) =>
    state.assignment?.voyageId === voyageId ? state.assignment : null,
  );
  const path = { voyage_id: voyageId };
  const device = useApiQuery(DEVICE_URL, { path, query: { deviceId: assignment?.deviceId } }).data;

  // The user can change the permission in the system's settings.
  useEffect(() => {
    adapters.location.getPermission().then(setPermission, adapters.reportError);
  }, [adapters, isForeground]);

  const start = useApiMutation<void, void>(
    async (api) => {
      const answer = await adapters.location.requestPermission();
      setPermission(answer);
      if (answer !== 'granted') return;
      if (!user.isSharingLocation)
        setUser(await api.patch('/api/v1/me', { body: { isSharingLocation: true } }));
      const body = { deviceId: adapters.createId() };
      await api.post(`${DEVICE_URL}/claim`, { path, body });
      try {
        await startReporting(adapters, {
          ...body,
          userId: user.id,
          organizationId,
          voyageId,
          vesselName: vessel.name,
          lastReportTime: 0,
        });
      } catch (error) {
        adapters.reportError(error);
        showToast({ message: t('reporting.failed') });
        await api.post(`${DEVICE_URL}/release`, { path, body });
      }
    },
    { errorToast: false, invalidates: [DEVICE_URL] },
  );
  const release = useApiMutation<unknown, string>(
    (api, deviceId) => api.post(`${DEVICE_URL}/release`, { path, body: { deviceId } }),
    // The phone has stopped either way, and another can take over without the release.
    { errorToast: false, invalidates: [DEVICE_URL] },
  );

  function stop(): void {
    if (!assignment) return;
    stopReporting(adapters, assignment).catch(adapters.reportError);
    release.mutate(assignment.deviceId);
  }

  const otherReporterName = device && !device.isThisDevice ? device.reporterName : null;
  return { permission, isReporting: assignment !== null, otherReporterName, start, stop };
}
