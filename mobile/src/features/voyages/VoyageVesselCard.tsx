import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { Card, Icon, Row, Stack, Text, VesselProfile } from '../../ui';
import type { Voyage } from './queries';

const PROFILE_WIDTH = 88;
/** With larger text, the particulars need the whole width. */
const MAX_PROFILE_FONT_SCALE = 1.4;

export function VoyageVesselCard({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation(['voyages', 'fleet']);
  const format = useFormat();
  const navigation = useNavigation();
  const { id, type, dwt, imo, builtYear, flag } = voyage.vessel;
  const { fontScale } = useWindowDimensions();
  const particulars = [
    [t('vessel.dwt', { dwt: format.number(dwt) }), builtYear],
    [t('vessel.imo', { imo }), flag && format.country(flag)],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  const canOpen = voyage.isOwn || voyage.isOnMarket;
  return (
    <Card
      variant="muted"
      onPress={canOpen ? () => navigation.navigate('Vessel', { vesselId: id }) : undefined}
    >
      <Row gap="md">
        {fontScale <= MAX_PROFILE_FONT_SCALE && <VesselProfile type={type} width={PROFILE_WIDTH} />}
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`fleet:types.${type}`)}</Text>
          {particulars.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </Stack>
        {canOpen && <Icon icon={ChevronRight} tone="secondary" />}
      </Row>
    </Card>
  );
}
