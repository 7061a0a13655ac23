export { ActionBar, type BarAction } from './ActionBar';
export { GroupChips } from './GroupChips';
export { ItineraryCard } from './ItineraryCard';
export { ItineraryFields } from './ItineraryFields';
export { createItineraryShape, getItineraryDefaults } from './itineraryForm';
export { ItineraryListCard } from './ItineraryListCard';
export { publishDraft } from './publishDraft';
export { StatusHistory } from './StatusHistory';
export { useRefreshScreen } from './useRefreshScreen';
