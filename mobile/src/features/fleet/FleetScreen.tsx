import { useNavigation, useRoute } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PagedList,
  PageTitle,
  Screen,
  ScreenHeader,
  SearchBar,
  VesselProfile,
} from '../../ui';
import { getPagedItems, usePermission } from '../session';
import { FleetActions } from './FleetActions';
import { useVessels } from './queries';
import { VerificationNotice } from './VerificationNotice';
import { VesselCard } from './VesselCard';

const ILLUSTRATION_WIDTH = 220;

function EmptyFleet(): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const canTrade = usePermission('trade');
  const actions = {
    createAction: { label: t('add'), onPress: () => navigation.navigate('VesselForm') },
    link: { label: t('list.import'), onPress: () => navigation.navigate('FleetImport') },
  };
  return (
    <EmptyState
      illustration={<VesselProfile type="bulk" width={ILLUSTRATION_WIDTH} />}
      title={t('list.emptyTitle')}
      message={t(canTrade ? 'list.emptyMessage' : 'list.emptyReadOnly')}
      {...(canTrade && actions)}
    />
  );
}

export function FleetScreen(): ReactNode {
  const { t } = useTranslation('fleet');
  const isTab = useRoute().name === 'FleetTab';
  const [searchText, setSearchText] = useState('');
  const vessels = useVessels(searchText);
  // Placeholder data is the result of the previous search text.
  const isSearching = searchText !== '' || vessels.isPlaceholderData;
  const hasVessels = isSearching || getPagedItems(vessels).length > 0;
  const actions = hasVessels && <FleetActions />;

  return (
    <Screen
      scroll={false}
      header={isTab ? undefined : <ScreenHeader title={t('title')} trailing={actions} />}
    >
      <PagedList
        query={vessels}
        keyExtractor={(vessel) => vessel.id}
        renderItem={(vessel) => <VesselCard vessel={vessel} />}
        header={
          <>
            {isTab && <PageTitle title={t('title')} trailing={actions} />}
            <VerificationNotice />
            {hasVessels && (
              <SearchBar
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('list.search')}
              />
            )}
          </>
        }
        empty={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title={t('list.noMatchTitle')}
              message={t('list.noMatchMessage')}
            />
          ) : (
            <EmptyFleet />
          )
        }
      />
    </Screen>
  );
}
