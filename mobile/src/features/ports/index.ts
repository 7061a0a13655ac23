export { PortField } from './PortField';
export { PortPickerSheet } from './PortPickerSheet';
export { PortRoute } from './PortRoute';
export { usePort, useSeaRoute, type Port } from './queries';
