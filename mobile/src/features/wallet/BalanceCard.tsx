import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Currency } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import {
  Button,
  ButtonRow,
  Card,
  Icon,
  IconText,
  Row,
  Sheet,
  spacing,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import { BalanceAmount } from './BalanceAmount';
import { CurrencySheet } from './CurrencySheet';
import { HeldDepositList } from './HeldDepositList';
import type { WalletOverview } from './queries';
import { getWallet } from './wallets';

interface BalanceCardProps {
  overview: WalletOverview;
  currency: Currency;
  onSelectCurrency: (currency: Currency) => void;
}

export function BalanceCard({ overview, currency, onSelectCurrency }: BalanceCardProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'currencies' | 'deposits' | null>(null);
  const { balance, held, reserved, depositCount } = getWallet(overview, currency);
  const canTopUp = overview.allowedActions.includes('top_up');
  const canWithdraw = overview.allowedActions.includes('withdraw');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card variant="hero" gap="lg">
        <Stack gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="label">{t('balance.available', { currency })}</Text>
            <Touchable style={styles.inlineButton} onPress={() => setOpenSheet('currencies')}>
              <Text variant="caption" weight="medium">
                {t('currencies.count', { count: overview.items.length })}
              </Text>
              <Icon icon={ChevronDown} tone="secondary" size={16} />
            </Touchable>
          </Row>
          <BalanceAmount amount={balance} currency={currency} />
          {depositCount === 0 ? (
            <IconText icon={Lock} variant="bodySmall" text={t('balance.noneHeld')} />
          ) : (
            <Touchable style={styles.inlineButton} onPress={() => setOpenSheet('deposits')}>
              <IconText
                icon={Lock}
                variant="bodySmall"
                text={t('balance.held', {
                  amount: format.money(held, currency),
                  count: depositCount,
                })}
              />
              <Icon icon={ChevronRight} tone="secondary" size={16} />
            </Touchable>
          )}
          {new Big(reserved).gt(0) && (
            <Stack style={styles.passThrough}>
              <IconText
                icon={Clock}
                variant="bodySmall"
                text={t('balance.reserved', { amount: format.money(reserved, currency) })}
              />
            </Stack>
          )}
        </Stack>
        {(canTopUp || canWithdraw) && (
          <ButtonRow>
            {canTopUp && (
              <Button
                fill
                label={t('topUp.title')}
                onPress={() => navigation.navigate('TopUp', { currency })}
              />
            )}
            {canWithdraw && (
              <Button
                fill
                variant="muted"
                label={t('withdrawal.title')}
                disabled={new Big(balance).eq(0)}
                onPress={() => navigation.navigate('Withdrawal', { currency })}
              />
            )}
          </ButtonRow>
        )}
      </Card>
      <CurrencySheet
        visible={openSheet === 'currencies'}
        onClose={closeSheet}
        overview={overview}
        selectedCurrency={currency}
        onSelect={onSelectCurrency}
      />
      <Sheet
        visible={openSheet === 'deposits'}
        onClose={closeSheet}
        title={t('deposits.title')}
        subtitle={t('deposits.subtitle')}
      >
        <HeldDepositList
          currency={currency}
          onOpenBooking={(bookingId) => {
            closeSheet();
            navigation.navigate('Booking', { bookingId });
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target within the height of one text line.
  inlineButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  passThrough: { pointerEvents: 'none' },
});
