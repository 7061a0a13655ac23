import { useEffect } from 'react';

import { usePlatform } from '../../../platform/PlatformContext';
import { useSocketEvent } from '../../realtime';
import { useIsForeground, useUser } from '../../session';
import { useAssignmentStore } from './assignment';
import { resumeReporting, stopReporting, verifyReporting } from './reporter';

/** Applies a changed condition of reporting at once, instead of at the next fix. */
export function ReportingService(): null {
  const adapters = usePlatform();
  const { isSharingLocation } = useUser();
  const isForeground = useIsForeground();
  const assignment = useAssignmentStore((state) => state.assignment);

  useEffect(() => {
    if (!isForeground) return;
    resumeReporting(adapters)
      .then(() => verifyReporting(adapters))
      .catch(adapters.reportError);
  }, [adapters, isForeground]);

  useEffect(() => {
    if (assignment && !isSharingLocation)
      stopReporting(adapters, assignment).catch(adapters.reportError);
  }, [adapters, assignment, isSharingLocation]);

  // Signing out unmounts the service.
  useEffect(() => () => void verifyReporting(adapters).catch(adapters.reportError), [adapters]);

  useSocketEvent('status', ({ entityId }) => {
    if (entityId === assignment?.voyageId) verifyReporting(adapters).catch(adapters.reportError);
  });
  return null;
}
