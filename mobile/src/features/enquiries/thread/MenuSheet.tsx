import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../ui';
import type { EndAction } from '../queries';
import type { ThreadSheetProps } from './types';

export function MenuSheet({
  enquiry,
  onEnd,
  ...sheet
}: ThreadSheetProps & { onEnd: (action: EndAction) => void }): ReactNode {
  const { t } = useTranslation('enquiries');
  const { navigate } = useNavigation();
  const { vesselId, voyageId, cargoOrderId, counterparty, allowedActions } = enquiry;
  const links = [
    { label: t('menu.vessel'), onPress: () => navigate('Vessel', { vesselId }) },
    voyageId ? { label: t('menu.voyage'), onPress: () => navigate('Voyage', { voyageId }) } : null,
    cargoOrderId
      ? { label: t('menu.cargo'), onPress: () => navigate('CargoOrder', { cargoOrderId }) }
      : null,
    {
      label: t('menu.profile'),
      onPress: () => navigate('OrganizationProfile', { organizationId: counterparty.id }),
    },
  ].filter((link) => link !== null);
  const endActions = (['decline', 'close'] as const)
    .filter((action) => allowedActions.includes(action))
    .map((action) => ({
      label: t(`${action}.confirm`),
      destructive: true,
      onPress: () => onEnd(action),
    }));
  return <ActionSheet {...sheet} title={counterparty.name} actions={[...links, ...endActions]} />;
}
