export { PortField } from './PortField';
export { PortPickerSheet } from './PortPickerSheet';
export { PortRoute } from './PortRoute';
export { usePort, type Port } from './queries';
