import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Button, ButtonRow, ConfirmSheet, IconButton } from '../../ui';
import { ActionBar, type BarAction } from '../itinerary';
import { CompleteVoyageSheet, useIsUnderway } from '../operations';
import { useVoyageCommand, type Voyage } from './queries';

/** In order of prominence. */
const CARRIER_ACTIONS = [
  'publish',
  'edit',
  'operate',
  'complete',
  'reopen',
  'duplicate',
  'close',
  'cancel',
] as const;

export function hasVoyageActions({ allowedActions }: Voyage): boolean {
  return [...CARRIER_ACTIONS, 'book' as const].some((name) => allowedActions.includes(name));
}

function VisitorActions({ voyageId }: { voyageId: string }): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        fill
        variant="outline"
        label={t('enquire')}
        onPress={() => navigation.navigate('EnquiryForm', { voyageId })}
      />
      <Button
        fill
        label={t('book')}
        onPress={() => navigation.navigate('BookingRequest', { voyageId })}
      />
    </ButtonRow>
  );
}

function CarrierActions({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation('voyages');
  const format = useFormat();
  const navigation = useNavigation();
  const publish = useVoyageCommand('publish');
  const close = useVoyageCommand('close');
  const cancel = useVoyageCommand('cancel');
  const [isCancelling, setIsCancelling] = useState(false);
  const [isCompleting, setIsCompleting] = useState(false);
  const { id, bookedT } = voyage;

  const details: Record<(typeof CARRIER_ACTIONS)[number], Omit<BarAction, 'label'>> = {
    publish: { onPress: () => publish.mutate(id) },
    operate: {
      icon: ClipboardList,
      onPress: () => navigation.navigate('VoyageOperations', { voyageId: id, section: 'sof' }),
    },
    complete: { icon: CircleCheck, onPress: () => setIsCompleting(true) },
    reopen: { icon: Store, onPress: () => publish.mutate(id) },
    edit: { icon: Pencil, onPress: () => navigation.navigate('VoyageForm', { voyageId: id }) },
    duplicate: {
      icon: Copy,
      isSecondary: true,
      onPress: () => navigation.navigate('VoyageForm', { duplicateOfId: id }),
    },
    close: { icon: EyeOff, subtitle: t('actions.closeHint'), onPress: () => close.mutate(id) },
    cancel: { icon: Ban, destructive: true, onPress: () => setIsCancelling(true) },
  };
  const actions = CARRIER_ACTIONS.filter((name) => voyage.allowedActions.includes(name)).map(
    (name) => ({ label: t(`actions.${name}`), ...details[name] }),
  );
  const isReporting = useIsUnderway(voyage) && voyage.allowedActions.includes('operate');
  const reportAction = {
    label: t('actions.reportPosition'),
    onPress: () => navigation.navigate('PositionForm', { voyageId: id }),
  };
  const openTrackingLinks = (): void => navigation.navigate('TrackingLinks', { voyageId: id });
  // Links can be shared before sailing, and stay revocable after the voyage.
  if (!isReporting && voyage.allowedActions.includes('operate')) {
    actions.push({
      label: t('links.title', { ns: 'tracking' }),
      icon: Link,
      isSecondary: true,
      onPress: openTrackingLinks,
    });
    // Cancel stays last.
    actions.sort((left, right) => Number(left.destructive ?? 0) - Number(right.destructive ?? 0));
  }

  function closeCancelSheet(): void {
    setIsCancelling(false);
    cancel.reset();
  }

  return (
    <>
      <ActionBar
        title={voyage.vessel.name}
        actions={isReporting ? [reportAction, ...actions] : actions}
        isPending={publish.isPending || close.isPending}
      >
        {isReporting && (
          <IconButton
            icon={Share2}
            label={t('actions.share', { ns: 'common' })}
            onPress={openTrackingLinks}
          />
        )}
      </ActionBar>
      <CompleteVoyageSheet
        voyage={voyage}
        visible={isCompleting}
        onClose={() => setIsCompleting(false)}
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
        onConfirm={() => cancel.mutate(id, { onSuccess: closeCancelSheet })}
      />
    </>
  );
}

/** The footer of a voyage for which `hasVoyageActions` is true. */
export function VoyageActions({ voyage }: { voyage: Voyage }): ReactNode {
  return voyage.isOwn ? (
    <CarrierActions voyage={voyage} />
  ) : (
    <VisitorActions voyageId={voyage.id} />
  );
}
