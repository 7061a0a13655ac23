import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  Avatar,
  Card,
  KeyValueRow,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  Stack,
  VerifiedName,
} from '../../ui';
import { useOrganizationProfile } from './queries';

export function OrganizationProfileScreen({
  route,
}: ScreenProps<'OrganizationProfile'>): ReactNode {
  const { t } = useTranslation(['market', 'organizations']);
  const format = useFormat();
  const query = useOrganizationProfile(route.params.organizationId);
  return (
    <QueryScreen query={query} title={t('profile.title')}>
      {(profile) => {
        const joinDate = convertToCalendarDate(Date.parse(profile.createdAt));
        return (
          <Screen header={<ScreenHeader title={t('profile.title')} />} onRefresh={query.refetch}>
            <Stack align="center" padding="lg">
              <Avatar name={profile.name} size={72} />
              <VerifiedName name={profile.name} verified={profile.isVerified} variant="section" />
            </Stack>
            <Card gap="md">
              <KeyValueRow
                label={t('profile.type')}
                value={t(`organizations:types.${profile.type}`)}
              />
              <KeyValueRow label={t('profile.country')} value={format.country(profile.country)} />
              <KeyValueRow
                label={t('profile.completedVoyages')}
                value={format.number(profile.completedVoyageCount)}
              />
              <KeyValueRow
                label={t('profile.memberSince')}
                value={format.date(joinDate, { showYear: true })}
              />
            </Card>
            <VerificationNotice isVerified={profile.isVerified} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function VerificationNotice({ isVerified }: { isVerified: boolean }): ReactNode {
  const { t } = useTranslation('market');
  const status = isVerified ? 'verified' : 'unverified';
  return (
    <Notice
      tone={isVerified ? 'info' : 'warning'}
      icon={isVerified ? BadgeCheck : ShieldAlert}
      lead={t(`profile.${status}.lead`)}
      message={t(`profile.${status}.message`)}
    />
  );
}
