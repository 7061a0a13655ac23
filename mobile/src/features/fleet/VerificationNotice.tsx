import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui';
import { useOrganization, usePermission } from '../session';

/** Renders nothing for a verified organization. */
export function VerificationNotice(): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const { verificationStatus } = useOrganization();
  const canAdminister = usePermission('administer');
  if (verificationStatus === 'verified') return null;

  const isPending = verificationStatus === 'pending';
  const startAction = {
    label: t('verification.start'),
    onPress: () => navigation.navigate('Verification'),
  };
  return (
    <Notice
      icon={BadgeCheck}
      lead={t(isPending ? 'verification.pendingLead' : 'verification.lead')}
      message={t('verification.message')}
      action={canAdminister && !isPending ? startAction : undefined}
    />
  );
}
