import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { ActionSheet, Avatar, Card, ListRow, Text } from '../../ui';

interface DepartureCardProps {
  departure: Schema<'DepartureResponse'>;
  successorId: string | undefined;
  onChangeSuccessor: (membershipId: string | undefined) => void;
}

/** What happens to one organization when the user leaves it. */
export function DepartureCard({
  departure: { organizationName, outcome, candidates },
  successorId,
  onChangeSuccessor,
}: DepartureCardProps): ReactNode {
  const { t } = useTranslation(['privacy', 'organizations']);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = candidates.map(({ membershipId, displayName, email, role }) => ({
    label: displayName || email,
    subtitle: `${t(`organizations:roles.${role}`)} · ${email}`,
    selected: membershipId === successorId,
    onPress: () => onChangeSuccessor(membershipId),
  }));
  const successorName = options.find(({ selected }) => selected)?.label;
  const noSuccessorOption = {
    label: t('successor.none'),
    selected: !successorName,
    onPress: () => onChangeSuccessor(undefined),
  };

  return (
    <Card gap="xs">
      <Text variant="cardTitle">{organizationName}</Text>
      <Text variant="bodySmall" tone="secondary">
        {t(`outcomes.${outcome}`)}
      </Text>
      {outcome === 'needs_admin' && (
        <>
          <ListRow
            leading={successorName ? <Avatar name={successorName} /> : undefined}
            title={t('successor.title')}
            subtitle={successorName ?? noSuccessorOption.label}
            onPress={() => setIsChoosing(true)}
          />
          <ActionSheet
            visible={isChoosing}
            onClose={() => setIsChoosing(false)}
            title={t('successor.title')}
            subtitle={organizationName}
            actions={[...options, noSuccessorOption]}
          />
        </>
      )}
    </Card>
  );
}
