import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../../core/distance';
import { getErrorMessage, showToast } from '../../../ui';
import type { Port } from '../../ports';
import { useApiMutation } from '../../session';
import { insertWaypoint, MAX_LEG_COUNT, MAX_WAYPOINT_COUNT, type Leg } from '../legs';
import type { PlanControl, Route } from './usePlanForm';

type CanalOptions = Omit<Route, 'legs'>;

/** A route in which the legs without `waypoints` are still to be routed by sea. */
interface RouteOutline extends CanalOptions {
  legs: (Omit<Leg, 'waypoints'> & Partial<Leg>)[];
}

/** Its functions edit the selected leg, except `setCanalOptions` and `undoEdit`. */
export interface RouteEditor {
  route: Route;
  leg: Leg;
  legIndex: number;
  /** True while sea routes load. Edits are then ignored. */
  isRouting: boolean;
  canUndo: boolean;
  selectLeg: (index: number) => void;
  updateLeg: (leg: Leg) => void;
  addWaypoint: (position: Waypoint) => void;
  addPortCall: (port: Port) => void;
  /** Removes the call at the end of the selected leg. */
  removePortCall: () => void;
  setCanalOptions: (options: Partial<CanalOptions>) => void;
  undoEdit: () => void;
}

export function useRouteEditor(control: PlanControl): RouteEditor {
  const { t } = useTranslation('planning');
  const { t: tCommon } = useTranslation('common');
  const { value: route, onChange } = useController({ control, name: 'route' }).field;
  const [history, setHistory] = useState<Route[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { legs } = route;
  const legIndex = Math.min(selectedIndex, legs.length - 1);
  const leg = legs[legIndex];
  if (!leg) throw new Error('route.legs is empty');

  function setRoute(nextRoute: Route): void {
    setHistory([...history, route]);
    onChange(nextRoute);
  }

  const routing = useApiMutation(
    async (api, { legs: outlineLegs, ...options }: RouteOutline): Promise<Route> => {
      const routedLegs = outlineLegs.map(async ({ from, to, waypoints }) => {
        if (waypoints) return { from, to, waypoints };
        const query = { fromPort: from.code, toPort: to.code, ...options };
        const seaRoute = await api.get('/api/v1/sea-routes', { query });
        return { from, to, waypoints: seaRoute.waypoints };
      });
      return { ...options, legs: await Promise.all(routedLegs) };
    },
    { invalidates: [], errorToast: false, onSuccess: setRoute },
  );

  function routeBySea(outline: RouteOutline): void {
    if (routing.isPending) return;
    // A retry from a toast could undo later edits, so the failure offers none.
    routing.mutateAsync(outline).catch((error: unknown) => {
      showToast({ message: getErrorMessage(error, tCommon) });
    });
  }

  function rerouteLegs(removedCount: number, newLegs: RouteOutline['legs']): void {
    const laterLegs = legs.slice(legIndex + removedCount);
    routeBySea({ ...route, legs: [...legs.slice(0, legIndex), ...newLegs, ...laterLegs] });
  }

  function updateLeg(nextLeg: Leg): void {
    if (routing.isPending) return;
    setRoute({
      ...route,
      legs: legs.map((other, index) => (index === legIndex ? nextLeg : other)),
    });
  }

  return {
    route,
    leg,
    legIndex,
    isRouting: routing.isPending,
    canUndo: history.length > 0 && !routing.isPending,
    selectLeg: setSelectedIndex,
    updateLeg,
    addWaypoint(position) {
      if (leg.waypoints.length < MAX_WAYPOINT_COUNT) updateLeg(insertWaypoint(leg, position));
      else showToast({ message: t('route.waypointLimit', { limit: MAX_WAYPOINT_COUNT }) });
    },
    addPortCall(port) {
      if (legs.length >= MAX_LEG_COUNT) {
        showToast({ message: t('route.legLimit', { limit: MAX_LEG_COUNT }) });
      } else if (port.code === leg.from.code || port.code === leg.to.code) {
        showToast({ message: t('route.samePort', { port: port.name }) });
      } else {
        rerouteLegs(1, [
          { from: leg.from, to: port },
          { from: port, to: leg.to },
        ]);
      }
    },
    removePortCall() {
      const nextLeg = legs[legIndex + 1];
      if (nextLeg) rerouteLegs(2, [{ from: leg.from, to: nextLeg.to }]);
    },
    setCanalOptions(options) {
      routeBySea({ ...route, ...options, legs: legs.map(({ from, to }) => ({ from, to })) });
    },
    undoEdit() {
      onChange(history.at(-1) ?? route);
      setHistory(history.slice(0, -1));
    },
  };
}
