import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { VoyageSection } from '../../navigation/routes';
import { Chip, ChipRow } from '../../ui';
import { SECTION_ORDER, SECTIONS } from './sections';

interface SectionChipsProps {
  voyage: Schema<'VoyageResponse'>;
  /** The open section. Omit it outside the operations screen. */
  selected?: VoyageSection;
}

/** Links to a followed voyage's sections. For an operator, it also prefetches their data. */
export function SectionChips({ voyage, selected }: SectionChipsProps): ReactNode {
  const { t } = useTranslation('operations');
  const navigation = useNavigation();
  if (!voyage.isFollowing) return null;
  const names = SECTION_ORDER.filter((name) => SECTIONS[name]);

  return (
    <>
      <ChipRow role={selected && 'tablist'} startsAtEnd={selected === names.at(-1)}>
        {names.map((section) => (
          <Chip
            key={section}
            role={selected ? 'tab' : 'button'}
            label={t(`sections.${section}.chip`)}
            selected={selected && section === selected}
            onPress={() =>
              navigation.navigate('VoyageOperations', { voyageId: voyage.id, section })
            }
          />
        ))}
      </ChipRow>
      {voyage.allowedActions.includes('operate') &&
        names.map((section) => {
          const Prefetch = SECTIONS[section]?.Prefetch;
          return Prefetch && <Prefetch key={section} voyage={voyage} />;
        })}
    </>
  );
}
