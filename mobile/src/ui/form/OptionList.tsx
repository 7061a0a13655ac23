import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSearchText } from '../../core/searchText';
import { Divider } from '../Divider';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SearchBar } from '../SearchBar';
import { Text } from '../Text';
import type { FieldOption } from './types';

interface OptionListProps {
  options: readonly FieldOption[];
  value: string;
  onSelect: (value: string) => void;
  isSearchable: boolean;
  emptyMessage?: string;
}

/** Returns the options that contain `query`, with an exact value or a label prefix first. */
function filterOptions(options: readonly FieldOption[], query: string): FieldOption[] {
  const searchText = normalizeSearchText(query);
  const bestMatches = options.filter(
    ({ value, label }) =>
      value.toLowerCase() === searchText || normalizeSearchText(label).startsWith(searchText),
  );
  const matches = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );
  return [...new Set([...bestMatches, ...matches])];
}

/** The content of a SelectField's sheet. */
export function OptionList({
  options,
  value,
  onSelect,
  isSearchable,
  emptyMessage,
}: OptionListProps): ReactNode {
  const { t } = useTranslation('fields');
  const [query, setQuery] = useState('');

  function renderOption(option: FieldOption): ReactElement {
    return (
      <ListRow
        key={option.value}
        title={option.label}
        subtitle={option.description}
        selected={option.value === value}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  if (options.length === 0) {
    return <Text tone="secondary">{emptyMessage ?? t('picker.noOptions')}</Text>;
  }
  if (!isSearchable) return <ListGroup plain>{options.map(renderOption)}</ListGroup>;
  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
      <BottomSheetFlatList<FieldOption>
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text tone="secondary">{t('picker.noMatches')}</Text>}
      />
    </>
  );
}
