import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { Button, Card, Row, Stack, Text, VesselProfile } from '../../ui';
import { PortRoute } from '../ports';
import { isCarrier, useOrganization } from '../session';
import type { HomeVoyage } from './queries';
import { VoyagePager } from './VoyagePager';

export const HERO_HEIGHT = 168;
const PROFILE_WIDTH = 112;

function NextVoyageHero({ voyage }: { voyage: HomeVoyage }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      variant="hero"
      style={styles.card}
      onPress={() => navigation.navigate('Voyage', { voyageId: voyage.id })}
    >
      <Stack gap="xs">
        <Text variant="label">{t(voyage.isOwn ? 'hero.nextVoyage' : 'hero.nextShipment')}</Text>
        <Text variant="section">{voyage.vesselName}</Text>
      </Stack>
      <PortRoute from={voyage.loadPortDetails} to={voyage.dischargePortDetails} />
      <Stack gap="xs">
        <Text variant="label">{t('hero.laycan')}</Text>
        <Text variant="bodyStrong">{format.dateRange(voyage.laycanStart, voyage.laycanEnd)}</Text>
      </Stack>
    </Card>
  );
}

function MarketHero(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tab = isCarrier(useOrganization()) ? 'cargo' : 'vessels';
  return (
    <Card variant="hero" style={styles.card}>
      <Stack gap="xs">
        <Text variant="section">{t(`hero.${tab}.title`)}</Text>
        <Text variant="caption">{t(`hero.${tab}.message`)}</Text>
      </Stack>
      <Row justify="space-between" wrap>
        <Button
          compact
          label={t(`hero.${tab}.action`)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Market', params: { tab } })}
        />
        <VesselProfile type="bulk" width={PROFILE_WIDTH} />
      </Row>
    </Card>
  );
}

/** The voyages in progress, or else the next voyage, or else an invitation to the Market. */
export function HomeHero({ voyages }: { voyages: readonly HomeVoyage[] }): ReactNode {
  const [first] = voyages;
  if (!first) return <MarketHero />;
  if (first.status !== 'in_progress') return <NextVoyageHero voyage={first} />;
  return <VoyagePager voyages={voyages} />;
}

const styles = StyleSheet.create({
  card: { minHeight: HERO_HEIGHT, justifyContent: 'space-between' },
});
