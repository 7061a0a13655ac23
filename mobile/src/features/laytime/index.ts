export { useVoyageLaytime } from './queries';
export { LaytimeTermsCard } from './terms/LaytimeTermsCard';
export { LaytimeTermsField, laytimeTermsSchema } from './terms/LaytimeTermsField';
export { VoyageLaytimeCards } from './VoyageLaytimeCards';
