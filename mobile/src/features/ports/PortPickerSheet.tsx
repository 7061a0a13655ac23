import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Anchor from 'lucide-react-native/icons/anchor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import {
  Divider,
  EmptyState,
  ListRow,
  QueryView,
  SearchBar,
  Sheet,
  SkeletonList,
  Stack,
  Text,
} from '../../ui';
import { useCachePort, usePortSearch, type Port } from './queries';

interface PortSearchProps {
  selectedCode?: string;
  onSelect: (port: Port) => void;
}

interface PortPickerSheetProps extends PortSearchProps {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  title: string;
}

export function PortPickerSheet({
  selectedCode,
  onSelect,
  ...sheetProps
}: PortPickerSheetProps): ReactNode {
  const cachePort = useCachePort();

  function selectPort(port: Port): void {
    cachePort(port);
    onSelect(port);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} scroll={false}>
      <PortSearch selectedCode={selectedCode} onSelect={selectPort} />
    </Sheet>
  );
}

function PortSearch({ selectedCode, onSelect }: PortSearchProps): ReactNode {
  const { t } = useTranslation('ports');
  const format = useFormat();
  const [text, setText] = useState('');
  const query = usePortSearch(text);
  return (
    <>
      <SearchBar value={text} onChangeText={setText} placeholder={t('search')} />
      <QueryView query={query} skeleton={<SkeletonList variant="row" />}>
        {({ items, nextCursor }) => (
          <BottomSheetFlatList<Port>
            data={items}
            keyExtractor={(port) => port.code}
            renderItem={({ item: port }) => (
              <ListRow
                title={port.name}
                subtitle={format.country(port.country)}
                trailing={<Text variant="caption">{port.code}</Text>}
                selected={port.code === selectedCode}
                onPress={() => onSelect(port)}
              />
            )}
            initialNumToRender={12}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              text.trim() === '' ? <Text variant="label">{t('majorPorts')}</Text> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={Anchor}
                title={t('noMatches.title')}
                message={t('noMatches.message')}
              />
            }
            ListFooterComponent={
              nextCursor ? (
                <Stack padding="lg">
                  <Text variant="caption" align="center">
                    {t('moreMatches')}
                  </Text>
                </Stack>
              ) : null
            }
          />
        )}
      </QueryView>
    </>
  );
}
