export type { MapLine, MapMarker } from '../../platform/map';
export { RouteMap } from './RouteMap';
