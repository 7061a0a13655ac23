import type { VoyageSection } from '../../navigation/routes';
import { documentsSection } from '../documents/DocumentsSection';
import { planSection } from '../planning/PlanSection';
import { sofSection } from '../sof/SofSection';
import { stowageSection } from '../stowage/StowageSection';
import { tallySection } from '../tally/TallySection';
import type { Voyage } from '../voyages/queries';
import type { OperationsSection } from './section';

export const SECTIONS: Record<VoyageSection, OperationsSection> = {
  sof: sofSection,
  stowage: stowageSection,
  tally: tallySection,
  documents: documentsSection,
  plan: planSection,
};

/** Returns the sections of a followed voyage. A draft or cancelled one has no cargo work. */
export function listSections({ status }: Voyage): VoyageSection[] {
  const hasCargoWork = status !== 'draft' && status !== 'cancelled';
  return hasCargoWork ? ['sof', 'stowage', 'tally', 'documents', 'plan'] : ['documents', 'plan'];
}
