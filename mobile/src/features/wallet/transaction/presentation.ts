import type { TFunction } from 'i18next';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Formatter } from '../../../core/format/formatter';
import type { IconComponent, Tone } from '../../../ui';
import type { TransactionSummary } from '../queries';

/** Each key also names a title and a message under `kinds` in the wallet strings. */
export const KIND_STYLES = {
  topUp: { icon: ArrowDownLeft, tone: 'success' },
  cardPending: { icon: Clock, tone: 'warning' },
  transferPending: { icon: Clock, tone: 'warning' },
  cardFailed: { icon: X, tone: 'error' },
  transferFailed: { icon: X, tone: 'error' },
  withdrawal: { icon: Landmark, tone: 'neutral' },
  withdrawalPending: { icon: Clock, tone: 'warning' },
  withdrawalFailed: { icon: X, tone: 'error' },
  depositHeld: { icon: Lock, tone: 'neutral' },
  depositRefunded: { icon: Undo2, tone: 'success' },
  depositReleased: { icon: LockOpen, tone: 'neutral' },
  depositReceived: { icon: ArrowDownLeft, tone: 'success' },
  paymentSent: { icon: ArrowUpRight, tone: 'neutral' },
  paymentReceived: { icon: ArrowDownLeft, tone: 'success' },
} as const satisfies Record<string, { icon: IconComponent; tone: Tone }>;

type TransactionKind = keyof typeof KIND_STYLES;

export function getTransactionKind({
  type,
  status,
  direction,
  method,
}: TransactionSummary): TransactionKind {
  switch (type) {
    case 'topup':
      if (status === 'succeeded') return 'topUp';
      if (method === 'card') return status === 'pending' ? 'cardPending' : 'cardFailed';
      return status === 'pending' ? 'transferPending' : 'transferFailed';
    case 'withdrawal':
      if (status === 'succeeded') return 'withdrawal';
      return status === 'pending' ? 'withdrawalPending' : 'withdrawalFailed';
    case 'deposit_hold':
      return 'depositHeld';
    case 'refund':
      return 'depositRefunded';
    case 'deposit_release':
      return direction === 'incoming' ? 'depositReceived' : 'depositReleased';
    case 'payment':
      return direction === 'incoming' ? 'paymentReceived' : 'paymentSent';
  }
}

/** The amount has a sign only if the transaction changed the available balance. */
export function formatTransactionAmount(
  transaction: TransactionSummary,
  format: Formatter,
): string {
  const { amount, currency, status, direction, type } = transaction;
  if (direction === 'incoming')
    return format.money(amount, currency, { showSign: status === 'succeeded' });
  const isDebited = status !== 'failed' && type !== 'deposit_release';
  return format.money(isDebited ? `-${amount}` : amount, currency);
}

export function formatPaymentMethod(
  { method, cardLastDigits }: TransactionSummary,
  t: TFunction<'wallet'>,
): string | null {
  if (cardLastDigits) return t('methods.cardWithDigits', { digits: cardLastDigits });
  return method && t(`methods.${method}`);
}
