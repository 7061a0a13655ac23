import type { Waypoint } from '../core/distance';
import type { Viewport } from '../core/map/viewport';

export interface MapLine {
  key: string;
  /** Joined by great circles. */
  waypoints: readonly Waypoint[];
  variant: 'solid' | 'dotted' | 'muted';
}

export interface MapMarker {
  key: string;
  position: Waypoint;
  variant: 'origin' | 'destination' | 'waypoint' | 'vessel';
  label?: string;
  accessibilityLabel?: string;
  /** Rotates a vessel. Without it, the vessel is a dot. */
  courseDeg?: number | null;
  /** Uses the warning colour, for a stale vessel or a selected waypoint. */
  isHighlighted?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Waypoint) => void;
}

export interface MapSurfaceProps {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  viewport: Viewport;
  /** False once the user has moved the camera. */
  isFitted: boolean;
  /** Whether a drag pans the map. Otherwise it scrolls the screen. */
  isInteractive: boolean;
  onViewportChange: (viewport: Viewport) => void;
  onPress?: (position: Waypoint) => void;
}
