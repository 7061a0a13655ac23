export { useVessel } from './queries';
