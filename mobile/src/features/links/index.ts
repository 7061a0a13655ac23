export { CreatedLinkSheet } from './CreatedLinkSheet';
