export { OrganizationRow } from './OrganizationRow';
