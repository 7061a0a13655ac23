import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { VoyageSection } from '../../navigation/routes';
import { Chip, ChipRow } from '../../ui';
import { listSections } from './sections';

/** The chips that fit a small phone in every language. */
const VISIBLE_CHIP_COUNT = 3;

interface SectionChipsProps {
  voyage: Schema<'VoyageResponse'>;
  /** The open section. Omit it outside the operations screen. */
  selected?: VoyageSection;
}

/** Links to the sections of a followed voyage. */
export function SectionChips({ voyage, selected }: SectionChipsProps): ReactNode {
  const { t } = useTranslation('operations');
  const navigation = useNavigation();
  const sections = listSections(voyage);
  const isBeyondScreen = selected && sections.indexOf(selected) >= VISIBLE_CHIP_COUNT;
  return (
    <ChipRow role={selected && 'tablist'} startsAtEnd={isBeyondScreen}>
      {sections.map((section) => (
        <Chip
          key={section}
          role={selected ? 'tab' : 'button'}
          label={t(`sections.${section}.chip`)}
          selected={selected && section === selected}
          onPress={() => navigation.navigate('VoyageOperations', { voyageId: voyage.id, section })}
        />
      ))}
    </ChipRow>
  );
}
