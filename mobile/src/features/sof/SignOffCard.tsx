import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Polyline } from 'react-native-svg';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Card, Row, Stack, Text, useTheme } from '../../ui';
import { getBounds } from './signature';

const STROKE_WIDTH = 14;

interface SignOffCardProps {
  signOff: Schema<'SofSignOffResponse'>;
  timeZone: string;
}

export function SignOffCard({ signOff, timeZone }: SignOffCardProps): ReactNode {
  const { t } = useTranslation('sof');
  const format = useFormat();
  const { colors } = useTheme();
  const { x, y, width, height } = getBounds(signOff.signature);
  const viewBox = [
    x - STROKE_WIDTH,
    y - STROKE_WIDTH,
    width + 2 * STROKE_WIDTH,
    height + 2 * STROKE_WIDTH,
  ];
  return (
    <Card variant="muted">
      <Row>
        <Stack gap="none" fill>
          <Text variant="label">{t('signOff.done')}</Text>
          <Text variant="cardTitle">{signOff.signerName}</Text>
          <Text variant="caption">{format.portTime(signOff.signedAt, timeZone)}</Text>
        </Stack>
        <Svg
          width={112}
          height={56}
          viewBox={viewBox.join(' ')}
          aria-label={t('signOff.signature')}
        >
          {signOff.signature.map((stroke, index) => (
            <Polyline
              key={index}
              points={[...stroke.slice(0, 1), ...stroke].join(' ')}
              fill="none"
              stroke={colors.text}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </Row>
    </Card>
  );
}
