import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../core/timeZone';
import { ActionSheet, IconButton } from '../../ui';
import { useShareStatement, type Wallet } from './queries';
import { getStatementPeriod, STATEMENT_PERIOD_NAMES } from './statementPeriods';

export function DownloadStatementButton({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation('wallet');
  const [isOpen, setIsOpen] = useState(false);
  const shareStatement = useShareStatement(wallet);
  return (
    <>
      <IconButton
        icon={Download}
        label={t('statement.title')}
        loading={shareStatement.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('statement.title')}
        subtitle={t('statement.subtitle', { currency: wallet.currency })}
        actions={STATEMENT_PERIOD_NAMES.map((name) => ({
          label: t(`statement.${name}`),
          onPress: () =>
            shareStatement.mutate(getStatementPeriod(name, convertToCalendarDate(Date.now()))),
        }))}
      />
    </>
  );
}
