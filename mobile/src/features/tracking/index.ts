export { ReportingCard } from './reporting/ReportingCard';
export { ShipmentHero, ShipmentTracker } from './ShipmentTracker';
export { TrackingBackdrop } from './TrackingBackdrop';
export { TrackingCard } from './TrackingCard';
export { useLiveTracking } from './useLiveTracking';
