import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES, type Currency } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import { Button, ListGroup, ListRow, Sheet, showToast, Text } from '../../ui';
import { useSetDefaultWallet, type WalletOverview } from './queries';
import { getWallet } from './wallets';

interface CurrencySheetProps {
  visible: boolean;
  onClose: () => void;
  overview: WalletOverview;
  selectedCurrency: Currency;
  onSelect: (currency: Currency) => void;
}

export function CurrencySheet({
  visible,
  onClose,
  overview,
  selectedCurrency,
  onSelect,
}: CurrencySheetProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const setDefaultWallet = useSetDefaultWallet();
  const canMakeDefault =
    overview.allowedActions.includes('set_default') &&
    !getWallet(overview, selectedCurrency).isDefault;

  function makeDefault(): void {
    setDefaultWallet.mutate(selectedCurrency, {
      onSuccess() {
        onClose();
        showToast({ message: t('currencies.defaultChanged', { currency: selectedCurrency }) });
      },
    });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('currencies.title')}
      subtitle={t('currencies.subtitle')}
    >
      <ListGroup plain>
        {CURRENCIES.map((currency) => {
          const { balance, isDefault } = getWallet(overview, currency);
          return (
            <ListRow
              key={currency}
              title={isDefault ? t('currencies.default', { currency }) : currency}
              subtitle={t(`currencies.${currency}`, { ns: 'fields' })}
              value={
                <Text variant="bodyStrong" tabular>
                  {format.money(balance, currency)}
                </Text>
              }
              selected={currency === selectedCurrency}
              onPress={() => {
                onClose();
                onSelect(currency);
              }}
            />
          );
        })}
      </ListGroup>
      {canMakeDefault && (
        <Button
          variant="muted"
          label={t('currencies.makeDefault', { currency: selectedCurrency })}
          loading={setDefaultWallet.isPending}
          onPress={makeDefault}
        />
      )}
    </Sheet>
  );
}
