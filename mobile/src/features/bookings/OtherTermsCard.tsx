import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../ui';

/** The free-text terms of a quote. Without `text`, nothing is rendered. */
export function OtherTermsCard({ text }: { text?: string | null }): ReactNode {
  const { t } = useTranslation('bookings');
  if (!text) return null;
  return (
    <Card label={t('otherTerms')}>
      <Text variant="bodySmall" selectable>
        {text}
      </Text>
    </Card>
  );
}
