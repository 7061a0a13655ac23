export { CompleteVoyageSheet } from './CompleteVoyageSheet';
export { SectionChips } from './SectionChips';
export { SectionPrefetch } from './SectionPrefetch';
export { useIsUnderway } from './useIsUnderway';
export { usePrefetchVoyages } from './usePrefetchVoyages';
