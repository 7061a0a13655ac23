import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { Avatar, Icon, Row, Stack, Text, Touchable, VerifiedName } from '../../ui';
import { useOrganizationProfile } from './queries';

interface OrganizationRowProps {
  organization: Pick<Schema<'OrganizationSummary'>, 'id' | 'name' | 'type' | 'isVerified'>;
}

/** Names a counterparty and opens its profile. The voyage count appears once it has loaded. */
export function OrganizationRow({
  organization: { id, name, type, isVerified },
}: OrganizationRowProps): ReactNode {
  const { t } = useTranslation(['market', 'organizations']);
  const navigation = useNavigation();
  const count = useOrganizationProfile(id).data?.completedVoyageCount;
  const details = [
    isVerified ? t(`profile.verifiedTypes.${type}`) : t(`organizations:types.${type}`),
    ...(count ? [t('profile.completedCount', { count })] : []),
  ];
  return (
    <Touchable onPress={() => navigation.navigate('OrganizationProfile', { organizationId: id })}>
      <Row gap="md">
        <Avatar name={name} />
        <Stack gap="none" fill>
          <VerifiedName name={name} verified={isVerified} variant="bodyStrong" />
          <Text variant="caption">{details.join(' · ')}</Text>
        </Stack>
        <Icon icon={ChevronRight} tone="secondary" size={18} />
      </Row>
    </Touchable>
  );
}
