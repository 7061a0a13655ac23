import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../core/distance';
import { useFormat } from '../../i18n/useFormat';
import type { MapLine, MapMarker } from '../maps';
import type { TrackedVoyage } from './queries';
import type { LiveTracking } from './useLiveTracking';

/** Describes the position's age, and whether it is stale or unsent. */
export function useAgeLabel({ age, isPending, isStale }: LiveTracking): string | undefined {
  const { t } = useTranslation('tracking');
  if (age === null) return undefined;
  if (isStale) return t('stale', { age });
  return isPending ? t('pending', { age }) : age;
}

export function useMapContent(
  { status, loadPortDetails: origin, dischargePortDetails: destination }: TrackedVoyage,
  live: LiveTracking,
): { lines: MapLine[]; markers: MapMarker[] } {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const ageLabel = useAgeLabel(live);
  const tracking = live.query.data;
  const isCompleted = status === 'completed';
  const position = isCompleted ? null : live.position;
  const isHighlighted = live.isStale || live.isPending;

  return useMemo(() => {
    const vessel: Waypoint[] = position ? [[position.lat, position.lon]] : [];
    const { route = [], track = [], remainingRoute = [] } = tracking ?? {};
    const lines: MapLine[] = isCompleted
      ? [{ key: 'track', variant: 'solid', waypoints: [...track, ...remainingRoute] }]
      : [
          { key: 'route', variant: 'muted', waypoints: track.length > 0 ? route : [] },
          {
            key: 'ahead',
            variant: 'dotted',
            waypoints: track.length > 0 ? [...vessel, ...remainingRoute] : route,
          },
          { key: 'track', variant: 'solid', waypoints: [...track, ...vessel] },
        ];
    const markers: MapMarker[] = [
      { key: 'origin', variant: 'origin', position: [origin.lat, origin.lon], label: origin.name },
      {
        key: 'destination',
        variant: 'destination',
        position: [destination.lat, destination.lon],
        label: destination.name,
      },
    ];
    if (position) {
      markers.push({
        key: 'vessel',
        variant: 'vessel',
        position: [position.lat, position.lon],
        courseDeg: position.courseDeg,
        label: ageLabel,
        accessibilityLabel: t('vesselAt', { position: format.position(position) }),
        isHighlighted,
      });
    }
    return { lines, markers };
  }, [tracking, position, isCompleted, isHighlighted, ageLabel, origin, destination, t, format]);
}
