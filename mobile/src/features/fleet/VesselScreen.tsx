import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  KeyValueRow,
  ListGroup,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  Section,
  VesselProfile,
} from '../../ui';
import { DocumentsRow } from '../documents';
import { useRefreshScreen } from '../itinerary';
import { MatchesCard } from '../matches';
import { OrganizationRow } from '../profiles';
import { useOrganization } from '../session';
import { ArchiveVesselRow } from './ArchiveVesselRow';
import { AvailabilitySection } from './AvailabilitySection';
import { OfferSwitch } from './OfferSwitch';
import { useVessel, type Vessel } from './queries';
import { VesselSpecifications } from './VesselSpecifications';

interface VesselDetailProps {
  vessel: Vessel;
  onRefresh: () => Promise<unknown>;
}

function VesselDetail({ vessel, onRefresh }: VesselDetailProps): ReactNode {
  const { t } = useTranslation(['fleet', 'enquiries', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const isOwn = useOrganization().id === vessel.orgId;
  const vesselId = vessel.id;
  const typeLabel = t(`types.${vessel.type}`);
  const isAllowed = (action: Schema<'VesselAction'>): boolean =>
    vessel.allowedActions.includes(action);

  const editButton = isAllowed('edit') && (
    <IconButton
      icon={Pencil}
      label={t('actions.edit', { ns: 'common' })}
      onPress={() => navigation.navigate('VesselForm', { vesselId })}
    />
  );
  const planButton = isAllowed('plan_voyage') && (
    <Button
      label={t('detail.planVoyage')}
      onPress={() => navigation.navigate('VoyageForm', { vesselId })}
    />
  );
  const marketButtons = isAllowed('enquire') && (
    <ButtonRow>
      <Button
        fill
        variant="outline"
        label={t('enquire', { ns: 'enquiries' })}
        onPress={() => navigation.navigate('EnquiryForm', { vesselId })}
      />
      {isAllowed('book') && (
        <Button
          fill
          label={t('detail.book')}
          onPress={() => navigation.navigate('BookingRequest', { vesselId })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <ScreenHeader
          title={vessel.name}
          subtitle={t('typeAndImo', { type: typeLabel, imo: vessel.imo })}
          trailing={editButton}
        />
      }
      footer={planButton || marketButtons || undefined}
    >
      {vessel.isArchived && (
        <Notice
          tone="neutral"
          icon={Archive}
          lead={t('detail.archivedLead')}
          message={t('detail.archivedMessage')}
        />
      )}
      <Card variant="muted">
        <VesselProfile type={vessel.type} holdCount={vessel.holds.length} label={typeLabel} />
      </Card>
      {!isOwn && <OrganizationRow organization={vessel.organization} />}
      <VesselSpecifications vessel={vessel} />
      {(isAllowed('offer') || isAllowed('withdraw')) && <OfferSwitch vessel={vessel} />}
      {!vessel.isArchived && <AvailabilitySection vessel={vessel} />}
      {isOwn && !vessel.isArchived && <MatchesCard subject={{ vesselId }} />}
      {isOwn && (
        <ListGroup>
          <DocumentsRow scope={{ entityType: 'vessel', entityId: vesselId }} />
        </ListGroup>
      )}
      <Section title={t('fields.holds')}>
        <Card>
          {vessel.holds.map(({ id, number, capacityT }) => (
            <KeyValueRow key={id} label={t('hold', { number })} value={format.tonnes(capacityT)} />
          ))}
        </Card>
      </Section>
      {isAllowed('archive') && <ArchiveVesselRow vessel={vessel} />}
    </Screen>
  );
}

export function VesselScreen({ route }: ScreenProps<'Vessel'>): ReactNode {
  const { t } = useTranslation('fleet');
  const query = useVessel(route.params.vesselId);
  const refreshScreen = useRefreshScreen(query, ['/api/v1/market', '/api/v1/vessels/{vessel_id}/']);

  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {(vessel) => <VesselDetail vessel={vessel} onRefresh={refreshScreen} />}
    </QueryScreen>
  );
}
