import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet } from '../../ui';
import { useFormSubmit } from '../../ui/form';
import { FilterFields } from './FilterFields';
import { clearGroups, type FilterGroup } from './filterGroups';
import type { MarketFilters } from './types';
import { useFilterForm } from './useFilterForm';

interface FilterSheetProps {
  groups: readonly FilterGroup[];
  filters: MarketFilters;
  onChange: (filters: MarketFilters) => void;
  onClose: () => void;
}

/** Edits `groups` of `filters`. It is open for as long as it is mounted. */
export function FilterSheet({ groups, filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const form = useFilterForm(filters);

  function applyFilters(nextFilters: MarketFilters): void {
    onChange(nextFilters);
    onClose();
  }

  const { submit } = useFormSubmit(form, (values) => applyFilters({ ...filters, ...values }));
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('filters.title')}
      footer={
        <ButtonRow>
          <Button
            variant="muted"
            label={t('common:actions.clear')}
            onPress={() => applyFilters(clearGroups(filters, groups))}
          />
          <Button fill label={t('filters.apply')} onPress={submit} />
        </ButtonRow>
      }
    >
      {groups.map((group) => (
        <FilterFields key={group} control={form.control} group={group} />
      ))}
    </Sheet>
  );
}
