import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet, Stack } from '../../ui';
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
  // In a full-height sheet only the fields scroll, so the buttons stay in view.
  const isFullHeight = groups.length > 1;
  const fields = (
    <Stack gap="lg">
      {groups.map((group) => (
        <FilterFields key={group} control={form.control} group={group} />
      ))}
    </Stack>
  );
  return (
    <Sheet
      visible
      scroll={!isFullHeight}
      onClose={onClose}
      title={t('filters.title')}
      footer={
        <ButtonRow>
          <Button
            fillWhenWrapped
            variant="muted"
            label={t('common:actions.clear')}
            onPress={() => applyFilters(clearGroups(filters, groups))}
          />
          <Button fill label={t('filters.apply')} onPress={submit} />
        </ButtonRow>
      }
    >
      {isFullHeight ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{fields}</BottomSheetScrollView>
      ) : (
        fields
      )}
    </Sheet>
  );
}
