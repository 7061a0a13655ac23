import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeRouteDistanceNm } from '../../core/distance';
import { useFormat } from '../../i18n/useFormat';
import {
  Button,
  Card,
  Divider,
  KeyValueRow,
  QueryView,
  Screen,
  Stack,
  StatGrid,
  Text,
} from '../../ui';
import { RouteMap } from '../maps';
import type { OperationsSection, SectionProps } from '../operations/section';
import { PortRoute } from '../ports';
import { computeDurationH, estimateFuel } from './estimates';
import { FuelCard, ShortageNotice } from './FuelFigures';
import { computeLegsDistanceNm, getLegs } from './legs';
import { buildLegLines, buildPortMarkers } from './mapContent';
import { usePlan, type Plan } from './queries';

function PlanOverview({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const { legs, lines, markers } = useMemo(() => {
    const planLegs = getLegs(plan);
    return { legs: planLegs, lines: buildLegLines(planLegs), markers: buildPortMarkers(planLegs) };
  }, [plan]);
  const { bunkers, speedKn } = plan;
  const distanceNm = computeLegsDistanceNm(legs);
  const durationH = computeDurationH(distanceNm, speedKn);
  const estimate = bunkers && estimateFuel(durationH, bunkers);
  return (
    <Stack gap="lg">
      <ShortageNotice estimate={estimate} />
      <Card padding="none" gap="none">
        <RouteMap lines={lines} markers={markers} style={styles.map} />
        <Stack padding="md">
          <StatGrid
            stats={[
              { label: t('distance'), value: format.distance(distanceNm) },
              { label: t('duration'), value: format.duration(durationH) },
              { label: t('speed'), value: format.speed(speedKn) },
            ]}
          />
          <Text variant="footnote">
            {t(plan.isRouteSuggested ? 'suggestedDisclaimer' : 'disclaimer')}
          </Text>
        </Stack>
      </Card>
      {bunkers && (
        <FuelCard estimate={estimate} currency={bunkers.currency}>
          {bunkers.fuelTPerDay !== null && (
            <KeyValueRow
              label={t(`fuelTypes.${bunkers.fuelType}`)}
              value={t('fuel.perDay', { tonnes: format.tonnes(bunkers.fuelTPerDay) })}
            />
          )}
          {bunkers.bunkerOnBoardT !== null && (
            <KeyValueRow
              label={t('form.bunkerOnBoard')}
              value={format.tonnes(bunkers.bunkerOnBoardT)}
            />
          )}
        </FuelCard>
      )}
      <Card label={t('legs')} gap="md">
        {legs.map(({ from, to, waypoints }, index) => {
          const legNm = computeRouteDistanceNm(waypoints);
          return (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Stack gap="xs">
                <PortRoute from={from} to={to} distanceNm={legNm} />
                <Text variant="caption">
                  {t('legSummary', {
                    duration: format.duration(computeDurationH(legNm, speedKn)),
                    count: waypoints.length - 2,
                  })}
                </Text>
              </Stack>
            </Fragment>
          );
        })}
      </Card>
    </Stack>
  );
}

export function PlanSection({ voyage, header }: SectionProps): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const query = usePlan(voyage.id);
  const footer = query.data?.allowedActions.includes('edit') && (
    <Button
      label={t('edit')}
      onPress={() => navigation.navigate('PlanForm', { voyageId: voyage.id })}
    />
  );
  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>{(plan) => <PlanOverview plan={plan} />}</QueryView>
    </Screen>
  );
}

function PlanPrefetch({ voyage }: Pick<SectionProps, 'voyage'>): null {
  usePlan(voyage.id);
  return null;
}

export const planSection: OperationsSection = { Content: PlanSection, Prefetch: PlanPrefetch };

const styles = StyleSheet.create({ map: { height: 240 } });
