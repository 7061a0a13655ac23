export { CompleteVoyageSheet } from './CompleteVoyageSheet';
export { SectionChips } from './SectionChips';
export { useIsUnderway } from './useIsUnderway';
export { usePrefetchVoyages } from './usePrefetchVoyages';
