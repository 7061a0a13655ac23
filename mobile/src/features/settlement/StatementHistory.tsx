import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Section, Timeline } from '../../ui';
import { isPositive } from './amounts';
import type { Statement } from './queries';

const NO_BREAK_SPACE = '\u00a0';

export function StatementHistory({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('settlement');
  const format = useFormat();
  const names = { shipper: statement.shipperName, carrier: statement.carrierName };
  const formatMoney = (amount: string): string => format.money(amount, statement.currency);

  function describeFigures(event: Statement['history'][number]): string {
    const { loadedT, demurrageAmount, despatchAmount } = event;
    return [
      format.tonnes(loadedT),
      isPositive(demurrageAmount) &&
        t('history.demurrage', { amount: formatMoney(demurrageAmount) }),
      isPositive(despatchAmount) && t('history.despatch', { amount: formatMoney(despatchAmount) }),
    ]
      .flatMap((figure) => (figure ? figure.replaceAll(' ', NO_BREAK_SPACE) : []))
      .join(' · ');
  }

  const items = statement.history.map((event) => {
    const { id, kind, role, amount, remark, at } = event;
    const isIssue = kind === 'issued' || kind === 'reissued';
    const details = [
      `${format.time(at)} · ${role ? names[role] : t('appName', { ns: 'common' })}`,
      isIssue && describeFigures(event),
      remark && t('quote', { remark }),
    ];
    return {
      key: id,
      time: format.day(at),
      title: t(`history.events.${kind}`, { amount: amount && formatMoney(amount) }),
      subtitle: details.filter(Boolean).join('\n'),
    };
  });
  return (
    <Section title={t('history.title')} variant="label">
      <Timeline items={items.reverse()} />
    </Section>
  );
}
