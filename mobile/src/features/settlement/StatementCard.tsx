import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QueryView, Row, SkeletonList, Text } from '../../ui';
import { useStatement } from './queries';
import { StatementLines } from './StatementLines';
import { StatementStatusPill } from './StatementStatusPill';

/** The statement of a completed booking, in short. */
export function StatementCard({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  return (
    <QueryView query={useStatement(bookingId)} skeleton={<SkeletonList count={1} />}>
      {(statement) => (
        <Card onPress={() => navigation.navigate('FreightStatement', { bookingId })}>
          <Row justify="space-between" wrap>
            <Text variant="label">{t('title')}</Text>
            <StatementStatusPill status={statement.status} />
          </Row>
          <StatementLines statement={statement} />
        </Card>
      )}
    </QueryView>
  );
}
