import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';
import X from 'lucide-react-native/icons/x';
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
    { label: t('menu.vessel'), icon: Ship, onPress: () => navigate('Vessel', { vesselId }) },
    voyageId
      ? { label: t('menu.voyage'), icon: Route, onPress: () => navigate('Voyage', { voyageId }) }
      : null,
    cargoOrderId
      ? {
          label: t('menu.cargo'),
          icon: Package,
          onPress: () => navigate('CargoOrder', { cargoOrderId }),
        }
      : null,
    {
      label: t('menu.profile'),
      icon: Building,
      onPress: () => navigate('OrganizationProfile', { organizationId: counterparty.id }),
    },
  ].filter((link) => link !== null);
  const endActions = (['decline', 'close'] as const)
    .filter((action) => allowedActions.includes(action))
    .map((action) => ({
      label: t(`${action}.confirm`),
      icon: action === 'decline' ? Ban : X,
      destructive: true,
      onPress: () => onEnd(action),
    }));
  return <ActionSheet {...sheet} title={counterparty.name} actions={[...links, ...endActions]} />;
}
