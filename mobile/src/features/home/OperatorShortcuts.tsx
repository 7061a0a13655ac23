import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../ui';
import { usePrefetchVoyages } from '../operations';
import type { HomeVoyage } from './queries';

const SECTIONS = [
  { section: 'sof', icon: ClipboardList },
  { section: 'tally', icon: ListOrdered },
] as const;

/** Opens what is recorded aboard. With several voyages, the user picks one in the hero instead. */
export function OperatorShortcuts({ voyages }: { voyages: readonly HomeVoyage[] }): ReactNode {
  const { t } = useTranslation(['home', 'operations']);
  const navigation = useNavigation();
  const ownVoyages = voyages.filter(({ isOwn }) => isOwn);
  // An operator can lose the signal before opening the voyage.
  usePrefetchVoyages(ownVoyages.map(({ id }) => id));
  const [voyage] = ownVoyages;
  if (!voyage || voyages.length > 1) return null;

  const voyageId = voyage.id;
  return (
    <ButtonRow>
      {SECTIONS.map(({ section, icon }) => (
        <Button
          key={section}
          fill
          compact
          variant="outline"
          icon={icon}
          label={t(`operations:sections.${section}.chip`)}
          onPress={() => navigation.navigate('VoyageOperations', { voyageId, section })}
        />
      ))}
      {voyage.status === 'in_progress' && (
        <Button
          fill
          compact
          variant="outline"
          icon={MapPin}
          label={t('position')}
          onPress={() => navigation.navigate('PositionForm', { voyageId })}
        />
      )}
    </ButtonRow>
  );
}
