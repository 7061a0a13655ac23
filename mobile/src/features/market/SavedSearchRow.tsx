import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Package from 'lucide-react-native/icons/package';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Row, Stack } from '../../ui';
import type { SavedSearch } from './types';
import { useCriteriaLabels } from './useFilterLabels';

interface SavedSearchRowProps {
  search: SavedSearch;
  onApply: () => void;
  onOpenActions: () => void;
}

export function SavedSearchRow({ search, onApply, onOpenActions }: SavedSearchRowProps): ReactNode {
  const { t } = useTranslation('market');
  const criteria = useCriteriaLabels(search.filters, search.ports);
  return (
    <Row>
      <Stack fill>
        <ListRow
          icon={search.tab === 'vessels' ? Ship : Package}
          title={search.name}
          subtitle={[t(`tabs.${search.tab}`), ...criteria].join(' · ')}
          chevron={false}
          onPress={onApply}
        />
      </Stack>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('savedSearches.actionsFor', { name: search.name })}
        onPress={onOpenActions}
      />
    </Row>
  );
}
