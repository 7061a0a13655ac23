import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListGroup, ListRow, Section } from '../../ui';
import { isPositive } from './amounts';
import type { Statement } from './queries';
import { useStatementText } from './useStatementText';

/** Where the deposit is, and when it moves. */
export function DepositRows({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const text = useStatementText(statement);
  const { currency, depositReleaseAt, depositRefundedAmount, depositReleasedAmount } = statement;
  if (!isPositive(statement.depositAmount)) return null;

  const outlook = depositReleaseAt
    ? t(
        isPositive(statement.depositRefundableAmount) ? 'deposit.refundsOn' : 'deposit.releasesOn',
        {
          ...text,
          date: format.dateTime(depositReleaseAt),
        },
      )
    : t('deposit.frozen');
  return (
    <Section title={t('deposit.title')} variant="label">
      <ListGroup>
        {isPositive(statement.depositHeldAmount) && (
          <ListRow icon={Lock} title={t('deposit.held', text)} subtitle={outlook} />
        )}
        {isPositive(depositRefundedAmount) && (
          <ListRow
            icon={Undo2}
            title={t('deposit.refunded', { amount: format.money(depositRefundedAmount, currency) })}
            subtitle={t('deposit.recipient', { name: text.shipper })}
          />
        )}
        {isPositive(depositReleasedAmount) && (
          <ListRow
            icon={ArrowRight}
            title={t('deposit.released', { amount: format.money(depositReleasedAmount, currency) })}
            subtitle={t('deposit.recipient', { name: text.carrier })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
