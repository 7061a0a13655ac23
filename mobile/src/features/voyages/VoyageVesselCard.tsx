import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Card, Icon, Row, Stack, Text, VesselProfile } from '../../ui';
import type { Voyage } from './queries';

const PROFILE_WIDTH = 104;

export function VoyageVesselCard({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation(['voyages', 'fleet']);
  const format = useFormat();
  const navigation = useNavigation();
  const { id, type, dwt, imo, builtYear, flag } = voyage.vessel;
  const particulars = [
    t('vessel.dwt', { dwt: format.number(dwt) }),
    builtYear,
    flag && format.country(flag),
  ];
  const canOpen = voyage.isOwn || voyage.isOnMarket;
  return (
    <Card
      variant="muted"
      onPress={canOpen ? () => navigation.navigate('Vessel', { vesselId: id }) : undefined}
    >
      <Row gap="md">
        <VesselProfile type={type} width={PROFILE_WIDTH} />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t(`fleet:types.${type}`)}</Text>
          <Text variant="caption">{particulars.filter(Boolean).join(' · ')}</Text>
          <Text variant="caption">{t('vessel.imo', { imo })}</Text>
        </Stack>
        {canOpen && <Icon icon={ChevronRight} tone="secondary" />}
      </Row>
    </Card>
  );
}
