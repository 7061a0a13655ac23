import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Notice, Row, Text } from '../../ui';
import type { Verification } from './queries';
import { STATUS_TONES, VerificationStatusPill } from './VerificationStatusPill';

const STATUS_ICONS = {
  unverified: ShieldCheck,
  pending: Hourglass,
  verified: BadgeCheck,
  rejected: ShieldAlert,
};

export function StatusCard({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation('verification');
  const { status, submission } = verification;
  return (
    <Card>
      <Row justify="space-between">
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
        <VerificationStatusPill status={status} />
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
