import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RouteMap } from '../maps';
import type { TrackedVoyage } from './queries';
import { useLiveTracking } from './useLiveTracking';
import { useMapContent } from './useMapContent';

/** The planned route of a voyage that has not sailed, or the track of a completed one. */
export function VoyageMap({ voyage }: { voyage: TrackedVoyage }): ReactNode {
  return <RouteMap {...useMapContent(voyage, useLiveTracking(voyage))} style={styles.map} />;
}

const styles = StyleSheet.create({ map: { height: 200 } });
