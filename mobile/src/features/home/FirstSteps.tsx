import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, Text } from '../../ui';
import { useOrganization } from '../session';
import type { FirstStep } from './listFirstSteps';

const DESTINATIONS = {
  verify: { icon: BadgeCheck, routeName: 'Verification' },
  vessel: { icon: Ship, routeName: 'VesselForm' },
  voyage: { icon: Route, routeName: 'VoyageForm' },
  cargo: { icon: Package, routeName: 'CargoOrderForm' },
  invite: { icon: UserPlus, routeName: 'InviteMember' },
} as const;

function StepRow({ name, isDone }: FirstStep): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'steps' });
  const navigation = useNavigation();
  const { verificationStatus } = useOrganization();
  const title = t(`${name}.title`);
  if (isDone) return <ListRow icon={Check} tone="success" title={title} subtitle={t('done')} />;

  const { icon, routeName } = DESTINATIONS[name];
  const isSubmitted = verificationStatus === 'pending' || verificationStatus === 'rejected';
  return (
    <ListRow
      icon={icon}
      tone="brand"
      title={title}
      subtitle={t(
        name === 'verify' && isSubmitted ? `verify.${verificationStatus}` : `${name}.hint`,
      )}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function FirstSteps({ steps }: { steps: readonly FirstStep[] }): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'steps' });
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progress = t('progress', { done: doneCount, total: steps.length });
  return (
    <Section title={t('title')} trailing={<Text variant="caption">{progress}</Text>}>
      <ListGroup>
        {steps.map((step) => (
          <StepRow key={step.name} {...step} />
        ))}
      </ListGroup>
    </Section>
  );
}
