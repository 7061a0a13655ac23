import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { Text } from '../../ui';
import { useLargeAmountProps } from './useLargeAmountProps';

/** Splits before the decimal separator and the two decimals. */
const FRACTION_PATTERN = /^(.*)(\D\d{2}\D*)$/;

/** A large amount with dimmed decimals. */
export function BalanceAmount({
  amount,
  currency,
}: {
  amount: string;
  currency: string;
}): ReactNode {
  const text = useFormat().money(amount, currency);
  const [, integerPart, fractionPart] = FRACTION_PATTERN.exec(text) ?? [];
  const textProps = useLargeAmountProps(text);
  return (
    <Text {...textProps} testID="wallet-balance">
      {integerPart}
      <Text {...textProps} tone="secondary">
        {fractionPart}
      </Text>
    </Text>
  );
}
