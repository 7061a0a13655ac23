import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { Button, Card, Divider, Text } from '../../../ui';
import { useErrorToast } from '../../session';
import type { Transaction } from '../queries';

/** Where to send a pending bank transfer. Renders nothing for any other transaction. */
export function BankTransferCard({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation('wallet', { keyPrefix: 'transaction' });
  const format = useFormat();
  const showErrorToast = useErrorToast();
  const { amount, currency, bankTransferInstructions, providerRef } = transaction;
  if (!bankTransferInstructions) return null;

  const message = t('transferMessage', {
    amount: format.money(amount, currency),
    currency,
    instructions: bankTransferInstructions,
    reference: providerRef,
  });
  return (
    <Card variant="emphasized" label={t('sendTo')}>
      <Text selectable>{bankTransferInstructions}</Text>
      <Divider />
      <Text variant="label">{t('transferReference')}</Text>
      <Text variant="section" selectable>
        {providerRef}
      </Text>
      <Text variant="caption">{t('transferReferenceHint')}</Text>
      <Button
        compact
        variant="muted"
        icon={Share2}
        label={t('shareTransfer')}
        onPress={() => void Share.share({ message }).catch(showErrorToast)}
      />
    </Card>
  );
}
