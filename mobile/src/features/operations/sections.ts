import type { VoyageSection } from '../../navigation/routes';
import { documentsSection } from '../documents/DocumentsSection';
import { planSection } from '../planning/PlanSection';
import { sofSection } from '../sof/SofSection';
import { stowageSection } from '../stowage/StowageSection';
import { tallySection } from '../tally/TallySection';
import type { OperationsSection } from './section';

export const SECTION_ORDER: readonly VoyageSection[] = [
  'sof',
  'stowage',
  'tally',
  'documents',
  'plan',
];

export const SECTIONS: Partial<Record<VoyageSection, OperationsSection>> = {
  sof: sofSection,
  stowage: stowageSection,
  tally: tallySection,
  plan: planSection,
  documents: documentsSection,
};
