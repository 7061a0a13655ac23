import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../ui';
import { getMatchedKind, useMatches, type MatchSubject } from './queries';
import { useDescribeReason } from './useDescribeReason';

/** Links a detail screen to its matches. It renders nothing while there are none. */
export function MatchesCard({ subject }: { subject: MatchSubject }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const describeReason = useDescribeReason();
  const { items: matches = [], isAtLimit } = useMatches(subject).data ?? {};
  const [bestMatch] = matches;
  if (!bestMatch) return null;
  const kind = getMatchedKind(subject);
  return (
    <ListGroup>
      <ListRow
        icon={kind === 'ships' ? Ship : Package}
        tone="success"
        title={t(`matches.${isAtLimit ? 'countsAtLimit' : 'counts'}.${kind}`, {
          count: matches.length,
        })}
        subtitle={t('matches.bestMatch', {
          title: bestMatch.listing.title,
          reason: describeReason(bestMatch.reason),
        })}
        onPress={() => navigation.navigate('Matches', subject)}
      />
    </ListGroup>
  );
}
