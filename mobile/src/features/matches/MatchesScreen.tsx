import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  EmptyState,
  QueryScreen,
  Screen,
  ScreenHeader,
  Section,
  SkeletonList,
  Text,
} from '../../ui';
import { MatchCard } from './MatchCard';
import { getMatchedKind, useMatches } from './queries';

export function MatchesScreen({ route, navigation }: ScreenProps<'Matches'>): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const subject = route.params;
  const query = useMatches(subject);
  const kind = getMatchedKind(subject);

  function openMarket(): void {
    const tab = kind === 'ships' ? 'vessels' : 'cargo';
    navigation.navigate('Tabs', { screen: 'Market', params: { tab } }, { pop: true });
  }

  return (
    <QueryScreen query={query} title={t('matches.title')} skeleton={<SkeletonList />}>
      {({ items, title, isMatchable, isAtLimit, speedKn }) => (
        <Screen
          header={<ScreenHeader title={t('matches.title')} subtitle={title} />}
          onRefresh={query.refetch}
        >
          {items.length > 0 ? (
            <Section
              title={t(`matches.${isAtLimit ? 'countsAtLimit' : 'counts'}.${kind}`, {
                count: items.length,
              })}
            >
              <Text variant="caption">
                {t('matches.ranking', { speed: format.speed(speedKn) })}
              </Text>
              {items.map((match) => (
                <MatchCard key={match.listing.id} match={match} subject={subject} />
              ))}
            </Section>
          ) : (
            <EmptyState
              icon={SearchX}
              title={
                isMatchable
                  ? t(`matches.empty.${kind}.title`)
                  : t('matches.empty.noAvailability.title')
              }
              message={
                isMatchable
                  ? t(`matches.empty.${kind}.message`)
                  : t('matches.empty.noAvailability.message')
              }
              action={{ label: t('matches.empty.action'), onPress: openMarket }}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
