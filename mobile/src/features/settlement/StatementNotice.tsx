import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../../ui';
import type { Statement } from './queries';
import { useStatementText } from './useStatementText';

/** Says who acts next, or how the statement was settled. */
export function StatementNotice({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const text = useStatementText(statement);
  const { status, role, payer, paidAt, isPaidOutside, history } = statement;

  if (paidAt) {
    const lead = t('notices.paid', { day: format.day(paidAt) });
    const message = t(isPaidOutside ? 'notices.paidOutside' : 'notices.nothingLeft', text);
    return <Notice tone="success" lead={lead} message={message} />;
  }
  if (status === 'referred') {
    return <Notice icon={Scale} lead={t('notices.referred')} message={t('notices.canSettle')} />;
  }
  if (status === 'disputed') {
    const event = history.findLast(({ kind }) => kind === 'disputed' || kind === 'decided');
    const lead = t(event?.kind === 'decided' ? 'notices.decided' : 'notices.disputed', text);
    return <Notice tone="warning" lead={lead} message={t('quote', { remark: event?.remark })} />;
  }
  if (status === 'accepted') return <Notice message={t(`notices.accepted.${role}`, text)} />;
  const situation = payer === 'shipper' ? 'payable' : 'acceptable';
  return <Notice message={t(`notices.${situation}.${role}`, text)} />;
}
