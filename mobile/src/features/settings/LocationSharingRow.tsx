import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../ui';
import { useUpdateProfile } from '../accounts/queries';
import { useUser } from '../session';

export function LocationSharingRow(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useUser();
  const updateProfile = useUpdateProfile();
  const pendingValue = updateProfile.isPending ? updateProfile.variables.isSharingLocation : null;
  return (
    <SwitchRow
      icon={MapPin}
      title={t('location.title')}
      value={pendingValue ?? user.isSharingLocation}
      disabled={updateProfile.isPending}
      onValueChange={(isSharingLocation) => updateProfile.mutate({ isSharingLocation })}
    />
  );
}
