import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Divider,
  getVisibleData,
  ListGroup,
  Notice,
  QueryView,
  Screen,
} from '../../ui';
import type { OperationsSection, SectionProps } from '../operations/section';
import { ReportRow } from '../reports';
import { useIsOnline } from '../session';
import { HoldBar } from './HoldBar';
import { buildPlan, type Stowage } from './plan';
import { PlanDrawing, PlanWarnings } from './PlanOverview';
import { useStowage } from './queries';

function StowageSection({ voyage, header }: SectionProps): ReactNode {
  const query = useStowage(voyage.id);
  const canEdit = getVisibleData(query)?.allowedActions.includes('edit');
  return (
    <Screen
      header={header}
      gap="md"
      onRefresh={query.refetch}
      footer={canEdit && <StowageFooter voyageId={voyage.id} />}
    >
      <QueryView query={query}>
        {(stowage) => <SavedPlan voyage={voyage} stowage={stowage} />}
      </QueryView>
    </Screen>
  );
}

function SavedPlan({
  voyage,
  stowage,
}: Pick<SectionProps, 'voyage'> & { stowage: Stowage }): ReactNode {
  const { t } = useTranslation('stowage');
  const plan = buildPlan(stowage, stowage.lines);
  return (
    <>
      <PlanDrawing vesselType={voyage.vessel.type} plan={plan} />
      {plan.bookings.length === 0 && <Notice message={t('noBookings')} />}
      <PlanWarnings plan={plan} />
      <Card gap="md">
        {plan.holds.map((hold, index) => (
          <Fragment key={hold.id}>
            {index > 0 && <Divider />}
            <HoldBar hold={hold} emptyLabel={t(stowage.isCarrier ? 'empty' : 'noOwnCargo')} />
          </Fragment>
        ))}
      </Card>
      {stowage.lines.length > 0 && (
        <ListGroup>
          <ReportRow kind="stowage" recordId={voyage.id} subject={voyage.vessel.name} />
        </ListGroup>
      )}
    </>
  );
}

function StowageFooter({ voyageId }: { voyageId: string }): ReactNode {
  const { t } = useTranslation('stowage');
  const navigation = useNavigation();
  if (!useIsOnline()) return <Notice message={t('needsConnection')} />;
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('suggest')}
        onPress={() => navigation.navigate('StowageForm', { voyageId, start: 'suggestion' })}
      />
      <Button
        fill
        label={t('edit')}
        onPress={() => navigation.navigate('StowageForm', { voyageId })}
      />
    </ButtonRow>
  );
}

function StowagePrefetch({ voyage }: Pick<SectionProps, 'voyage'>): null {
  useStowage(voyage.id);
  return null;
}

export const stowageSection: OperationsSection = {
  Content: StowageSection,
  Prefetch: StowagePrefetch,
};
