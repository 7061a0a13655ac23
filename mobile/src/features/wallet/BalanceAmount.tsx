import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { Text, type TextVariant } from '../../ui';

/** Splits before the decimal separator and the two decimals. */
const FRACTION_PATTERN = /^(.*)(\D\d{2}\D*)$/;

/** Returns the largest variant that fits `characterCount` on one line of a small phone. */
export function getAmountVariant(characterCount: number): TextVariant {
  if (characterCount <= 13) return 'display';
  return characterCount <= 16 ? 'pageTitle' : 'price';
}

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
  const variant = getAmountVariant(text.length);
  return (
    <Text variant={variant} testID="wallet-balance">
      {integerPart}
      <Text variant={variant} tone="secondary">
        {fractionPart}
      </Text>
    </Text>
  );
}
