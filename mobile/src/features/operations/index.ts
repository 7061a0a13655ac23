export { CompleteVoyageSheet } from './CompleteVoyageSheet';
export { SectionChips } from './SectionChips';
