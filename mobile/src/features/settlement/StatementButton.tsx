import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { arrangeActions } from './actions';
import { useStatement } from './queries';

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
