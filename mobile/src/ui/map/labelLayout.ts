/** Chooses the side of each marker on which its label covers the least. */
import { buildGeodesicLine } from '../../core/map/geodesic';
import { projectLine, projectPosition, type Point } from '../../core/map/viewport';
import type { MapMarker, MapSurfaceProps } from '../../platform/map';

/** The point of a label's frame that lies on the marker, as fractions of the frame's size. */
export interface LabelAnchor {
  x: 0 | 0.5 | 1;
  y: 0 | 0.5 | 1;
}

interface Box {
  center: Point;
  halfWidth: number;
  halfHeight: number;
}

/** In order of preference: right, left, above, below, then the corners. */
const ANCHORS: readonly LabelAnchor[] = [
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
  { x: 0.5, y: 1 },
  { x: 0.5, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 0, y: 0 },
  { x: 1, y: 0 },
];
/** Text is not measured, so these estimate its size. */
const CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 22;
const LINE_SAMPLE_SPACING = 8;
const MAX_SAMPLES_PER_SEGMENT = 100;
/** A covered sample of a line costs 1. */
const COLLISION_COST = 1000;

/** Returns the distance from a marker's position to its label. */
export function getLabelGap({ variant }: MapMarker): number {
  return variant === 'vessel' ? 22 : 8;
}

function getLabelBox(marker: MapMarker, [x, y]: Point, anchor: LabelAnchor): Box {
  const halfWidth = (((marker.label?.length ?? 0) + 1) * CHARACTER_WIDTH) / 2;
  const halfHeight = LABEL_HEIGHT / 2;
  const gap = getLabelGap(marker);
  const center: Point = [
    x + (1 - 2 * anchor.x) * (halfWidth + gap),
    y + (1 - 2 * anchor.y) * (halfHeight + gap),
  ];
  return { center, halfWidth, halfHeight };
}

function createSquare(center: Point, halfSize: number): Box {
  return { center, halfWidth: halfSize, halfHeight: halfSize };
}

function countOverlaps({ center, halfWidth, halfHeight }: Box, boxes: readonly Box[]): number {
  return boxes.filter(
    (box) =>
      Math.abs(box.center[0] - center[0]) < box.halfWidth + halfWidth &&
      Math.abs(box.center[1] - center[1]) < box.halfHeight + halfHeight,
  ).length;
}

function sampleLine(points: readonly Point[]): Box[] {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const count = Math.min(
      MAX_SAMPLES_PER_SEGMENT,
      Math.ceil(Math.hypot(nextX - x, nextY - y) / LINE_SAMPLE_SPACING),
    );
    return Array.from({ length: count }, (_, step) =>
      createSquare([x + ((nextX - x) * step) / count, y + ((nextY - y) * step) / count], 0),
    );
  });
}

/** Maps the key of each labelled marker to its anchor. Earlier markers choose first. */
export function layoutLabels({
  lines,
  markers,
  viewport,
}: Pick<MapSurfaceProps, 'lines' | 'markers' | 'viewport'>): Map<string, LabelAnchor> {
  const anchors = new Map<string, LabelAnchor>();
  const labelledMarkers = markers.filter(({ label }) => label !== undefined);
  if (labelledMarkers.length === 0) return anchors;
  const lineSamples = lines.flatMap(({ waypoints }) =>
    sampleLine(projectLine(buildGeodesicLine(waypoints), viewport)),
  );
  const obstacles = markers.map((marker) =>
    createSquare(projectPosition(marker.position, viewport), getLabelGap(marker) - 1),
  );

  function computeCost(box: Box): number {
    const [x, y] = box.center;
    const isClipped =
      Math.min(x, viewport.width - x) < box.halfWidth ||
      Math.min(y, viewport.height - y) < box.halfHeight;
    const collisionCount = Number(isClipped) + countOverlaps(box, obstacles);
    return collisionCount * COLLISION_COST + countOverlaps(box, lineSamples);
  }

  for (const marker of labelledMarkers) {
    const point = projectPosition(marker.position, viewport);
    const best = ANCHORS.map((anchor) => {
      const box = getLabelBox(marker, point, anchor);
      return { anchor, box, cost: computeCost(box) };
    }).reduce((cheapest, candidate) => (candidate.cost < cheapest.cost ? candidate : cheapest));
    anchors.set(marker.key, best.anchor);
    obstacles.push(best.box);
  }
  return anchors;
}
