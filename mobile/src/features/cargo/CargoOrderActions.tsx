import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../i18n/useFormat';
import { ConfirmSheet } from '../../ui';
import { ActionBar, type BarAction } from '../itinerary';
import { useCargoOrderCommand, type CargoOrder } from './queries';

/** In order of prominence. */
const ACTIONS = [
  'offer_vessel',
  'open',
  'book',
  'repost',
  'edit',
  'duplicate',
  'reopen',
  'close',
  'cancel',
] as const;

export function CargoOrderActions({ order }: { order: CargoOrder }): ReactNode {
  const { t } = useTranslation('cargo');
  const format = useFormat();
  const navigation = useNavigation<ScreenProps<'CargoOrder'>['navigation']>();
  const open = useCargoOrderCommand('open');
  const close = useCargoOrderCommand('close');
  const reopen = useCargoOrderCommand('reopen');
  const repost = useCargoOrderCommand('repost');
  const cancel = useCargoOrderCommand('cancel');
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: cargoOrderId, bookedT } = order;

  function repostRemainder(): void {
    repost.mutate(cargoOrderId, {
      onSuccess(draft) {
        // The draft has the old laycan, so its form opens above it.
        navigation.push('CargoOrder', { cargoOrderId: draft.id });
        navigation.push('CargoOrderForm', { cargoOrderId: draft.id });
      },
    });
  }

  function closeCancelSheet(): void {
    setIsCancelling(false);
    cancel.reset();
  }

  const details: Record<(typeof ACTIONS)[number], Omit<BarAction, 'label'>> = {
    offer_vessel: { onPress: () => navigation.navigate('EnquiryForm', { cargoOrderId }) },
    open: { onPress: () => open.mutate(cargoOrderId) },
    book: { onPress: () => navigation.navigate('Matches', { cargoOrderId }) },
    repost: { onPress: repostRemainder },
    edit: { icon: Pencil, onPress: () => navigation.navigate('CargoOrderForm', { cargoOrderId }) },
    duplicate: {
      icon: Copy,
      isSecondary: true,
      onPress: () => navigation.navigate('CargoOrderForm', { duplicateOfId: cargoOrderId }),
    },
    reopen: { icon: Store, onPress: () => reopen.mutate(cargoOrderId) },
    close: {
      icon: EyeOff,
      subtitle: t('actions.closeHint'),
      onPress: () => close.mutate(cargoOrderId),
    },
    cancel: { icon: Ban, destructive: true, onPress: () => setIsCancelling(true) },
  };
  const tonnes = format.tonnes(order.remainingT);
  const actions = ACTIONS.filter((name) => order.allowedActions.includes(name)).map((name) => ({
    label: t(`actions.${name}`, { tonnes }),
    ...details[name],
  }));

  return (
    <>
      <ActionBar
        title={order.commodity}
        actions={actions}
        isPending={[open, close, reopen, repost].some(({ isPending }) => isPending)}
      />
      <ConfirmSheet
        visible={isCancelling}
        destructive
        title={t('cancel.title')}
        message={t('cancel.message')}
        amount={
          bookedT > 0 ? { label: t('cancel.booked'), value: format.tonnes(bookedT) } : undefined
        }
        confirmLabel={t('actions.cancel')}
        cancelLabel={t('cancel.keep')}
        loading={cancel.isPending}
        error={cancel.error}
        onClose={closeCancelSheet}
        onConfirm={() => cancel.mutate(cargoOrderId, { onSuccess: closeCancelSheet })}
      />
    </>
  );
}
