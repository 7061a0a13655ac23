import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Ship from 'lucide-react-native/icons/ship';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Text } from '../../ui';
import { isCarrier, useMembership, useOrganization } from '../session';
import type { Home } from './queries';

const STEPS = {
  verify: { icon: BadgeCheck, permission: 'administer', routeName: 'Verification' },
  vessel: { icon: Ship, permission: 'trade', routeName: 'VesselForm' },
  cargo: { icon: Package, permission: 'trade', routeName: 'CargoOrderForm' },
  invite: { icon: UserPlus, permission: 'administer', routeName: 'InviteMember' },
} as const;

/** Shown until the steps that the role can take are done. Inviting is optional. */
export function FirstSteps({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { permissions, organization } = useMembership();
  const { verificationStatus } = organization;
  const isDone = {
    verify: verificationStatus === 'verified',
    vessel: home.hasVessel,
    cargo: home.hasCargoOrder,
    invite: home.hasTeammate,
  };
  const names = (
    ['verify', isCarrier(useOrganization()) ? 'vessel' : 'cargo', 'invite'] as const
  ).filter((name) => permissions.includes(STEPS[name].permission));
  if (names.every((name) => isDone[name] || name === 'invite')) return null;

  const doneCount = names.filter((name) => isDone[name]).length;
  const progress = t('steps.progress', { done: doneCount, total: names.length });
  return (
    <Section title={t('steps.title')} trailing={<Text variant="caption">{progress}</Text>}>
      <ListGroup>
        {names.map((name) => {
          const { icon, routeName } = STEPS[name];
          const title = t(`steps.${name}.title`);
          if (isDone[name]) {
            return (
              <ListRow
                key={name}
                icon={Check}
                tone="success"
                title={title}
                subtitle={t('steps.done')}
              />
            );
          }
          const isSubmitted = verificationStatus === 'pending' || verificationStatus === 'rejected';
          const subtitle =
            name === 'verify' && isSubmitted
              ? t(`steps.verify.${verificationStatus}`)
              : t(`steps.${name}.hint`);
          return (
            <ListRow
              key={name}
              icon={icon}
              tone="brand"
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate(routeName)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
