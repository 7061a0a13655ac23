import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, QueryView, Row, SkeletonList, Text } from '../../ui';
import { arrangeActions } from './actions';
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

/** Opens the statement. It is the primary button when the user is the one to act. */
export function StatementButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation('settlement');
  const navigation = useNavigation();
  const { data: statement } = useStatement(bookingId);
  const action = statement && arrangeActions(statement).primary;
  return (
    <Button
      variant={action ? 'primary' : 'muted'}
      label={t(action === 'pay' ? 'open.pay' : action ? 'open.review' : 'open.view')}
      onPress={() => navigation.navigate('FreightStatement', { bookingId })}
    />
  );
}
