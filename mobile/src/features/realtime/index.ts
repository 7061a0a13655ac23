export { useSocketEvent } from './useSocketEvent';
export { useVoyageRoom } from './useVoyageRoom';
