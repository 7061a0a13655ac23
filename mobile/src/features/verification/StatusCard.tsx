import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Notice, Row, StatusPill, Text } from '../../ui';
import type { Verification } from './queries';

const STATUS_STYLES = {
  unverified: { icon: ShieldCheck, tone: 'neutral' },
  pending: { icon: Hourglass, tone: 'warning' },
  verified: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: ShieldAlert, tone: 'error' },
} as const;

export function StatusCard({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation('verification');
  const { status, submission } = verification;
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Card>
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} />
        <StatusPill label={t(`states.${status}.label`)} tone={tone} />
      </Row>
      <Text variant="section">{t(`states.${status}.title`)}</Text>
      <Text variant="bodySmall" tone="secondary">
        {t(`states.${status}.message`)}
      </Text>
      {submission?.rejectionReason ? (
        <Notice
          tone="error"
          lead={t(submission.isRevoked ? 'revoked' : 'rejected')}
          message={submission.rejectionReason}
        />
      ) : null}
    </Card>
  );
}
