import { computeDistanceNm, computeRouteDistanceNm, type Waypoint } from '../../core/distance';
import type { Port } from '../ports';
import type { Plan } from './queries';

export const MAX_LEG_COUNT = 20;
export const MAX_WAYPOINT_COUNT = 500;

export interface Leg {
  from: Port;
  to: Port;
  /** Both ports are included, and only the waypoints between them can be edited. */
  waypoints: Waypoint[];
}

export function getLegs(plan: Plan): Leg[] {
  return plan.legs.map(({ fromPortDetails, toPortDetails, waypoints }) => ({
    from: fromPortDetails,
    to: toPortDetails,
    waypoints,
  }));
}

export function computeLegsDistanceNm(legs: readonly Leg[]): number {
  return computeRouteDistanceNm(legs.flatMap(({ waypoints }) => waypoints));
}

/** Inserts `position` between the two waypoints where it adds the least distance. */
export function insertWaypoint(leg: Leg, position: Waypoint): Leg {
  const detoursNm = leg.waypoints.map((next, index) => {
    const previous = leg.waypoints[index - 1];
    if (!previous) return Infinity;
    return computeRouteDistanceNm([previous, position, next]) - computeDistanceNm(previous, next);
  });
  const index = detoursNm.indexOf(Math.min(...detoursNm));
  const waypoints = [...leg.waypoints.slice(0, index), position, ...leg.waypoints.slice(index)];
  return { ...leg, waypoints };
}

export function moveWaypoint(leg: Leg, movedIndex: number, position: Waypoint): Leg {
  const waypoints = leg.waypoints.map((other, index) => (index === movedIndex ? position : other));
  return { ...leg, waypoints };
}

export function removeWaypoint(leg: Leg, removedIndex: number): Leg {
  return { ...leg, waypoints: leg.waypoints.filter((_, index) => index !== removedIndex) };
}

/** Returns the ports that `legs` call at, in order. */
export function listPorts(legs: readonly Leg[]): Port[] {
  return legs.flatMap(({ from, to }, index) => (index === 0 ? [from, to] : [to]));
}
